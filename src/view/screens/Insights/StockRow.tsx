import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text, Thumbnail, layout } from '../../elements';
import { StockLeft } from '../../elements/store';
import { styles } from './InsightsStyle';
import type { StockLine } from './stockList';

export const StockRow = memo(({ line }: { line: StockLine }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ItemEdit', { itemId: line.itemId })}
      style={[layout.row, styles.stockRow]}
    >
      <Thumbnail uri={line.photo} size={42} icon="box" />
      <View style={layout.fill}>
        <Text typed weight="Medium">
          {line.name}
        </Text>
        {line.hidden && <Text variant="caption">Hidden from buyers</Text>}
      </View>
      <View>
        <StockLeft stock={line.stock} />
      </View>
    </Card>
  );
});
