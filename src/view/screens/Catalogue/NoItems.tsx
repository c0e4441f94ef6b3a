import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyNotice, layout } from '../../elements';

export function NoItems(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={layout.grow}>
      <EmptyNotice
        icon="tag"
        title="Add your first product or service"
        detail="It shows in your store as soon as you save it."
        action={{
          label: 'Add an item',
          icon: 'plus',
          onPress: () => navigation.navigate('ItemEdit'),
        }}
      />
      <Button
        kind="plain"
        icon="sheet"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate('Spreadsheets')}
      />
    </View>
  );
}

export function NoMatches({ onClear }: { onClear(): void }): ReactElement {
  return (
    <EmptyNotice
      icon="search"
      title="Nothing matches"
      detail="Try other words, or look through everything."
      action={{ label: 'Show all items', kind: 'outline', onPress: onClear }}
    />
  );
}
