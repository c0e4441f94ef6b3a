import { formatNaira, type ImportedItem, type Tone } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stockInWords } from '../../../shared/catalogue';
import { Pill, SectionPanel, Text, layout, useLargeText } from '../../elements';
import { styles } from './SpreadsheetsStyle';
import type { Report } from './useImport';

const outcomes: Record<ImportedItem['outcome'], { label: string; tone: Tone }> =
  {
    created: { label: 'New', tone: 'good' },
    updated: { label: 'Update', tone: 'info' },
    unchanged: { label: 'Same', tone: 'neutral' },
  };

export function SampleCard({
  report: { sample, created, updated, unchanged },
}: {
  report: Report;
}): ReactElement {
  const large = useLargeText();
  const isWhole = sample.length === created + updated + unchanged;
  return (
    <SectionPanel
      title={isWhole ? 'Preview' : `Preview of ${sample.length}, changes first`}
    >
      {sample.map(({ row, name, priceKobo, stock, optionNames, outcome }) => (
        <View key={row} accessible style={[layout.row, styles.sample]}>
          <View style={[layout.fill, large && layout.wholeLine]}>
            <Text typed weight="Medium">
              {name}
            </Text>
            <Text typed variant="caption">
              {[
                formatNaira(priceKobo),
                stockInWords(stock),
                optionNames.join(', '),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <View>
            <Pill {...outcomes[outcome]} />
          </View>
        </View>
      ))}
    </SectionPanel>
  );
}
