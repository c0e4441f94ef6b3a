import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, Card, Text, layout } from '../../elements';
import { styles } from './SpreadsheetsStyle';

const example = [
  ['Name', 'Price', 'Stock'],
  ['Palm oil, 1 litre', '1,800', '24'],
  ['Ofada rice, 5 kg', '9,500', '10'],
];

export function ImportIntro({
  onChoose,
}: {
  onChoose(): unknown;
}): ReactElement {
  return (
    <Card title="Import items">
      <Text color="grey">
        Use an Excel or CSV file laid out like this. Items you already have are
        updated, and you see a preview first.
      </Text>
      <View style={styles.example}>
        {example.map((cells, row) => (
          <View
            key={row}
            accessible
            style={[
              layout.row,
              styles.exampleRow,
              row === 0 && styles.exampleHead,
            ]}
          >
            {cells.map((cell, column) => (
              <Text
                key={cell}
                variant="caption"
                color="ink"
                maxFontSizeMultiplier={1.4}
                weight={row === 0 ? 'Bold' : 'Regular'}
                style={column === 0 ? styles.firstCell : layout.fill}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Button
        icon="upload"
        label="Choose a file"
        disabled={!useOnline()}
        onPress={onChoose}
      />
    </Card>
  );
}
