import { countOf, type ImportProblem } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  SectionPanel,
  Text,
  layout,
  useLargeText,
} from '../../elements';
import { styles } from './SpreadsheetsStyle';

const AT_A_TIME = 25;

export function ProblemsCard({
  problems,
}: {
  problems: ImportProblem[];
}): ReactElement {
  const large = useLargeText();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <SectionPanel title={countOf(problems.length, 'problem')}>
      <Text variant="support">
        These items are left out. Fix their rows and import the file again.
      </Text>
      {problems.slice(0, shown).map(({ row, message }, index) => (
        <View key={index} accessible style={[layout.row, styles.problem]}>
          <Text
            typed
            variant="support"
            weight="Bold"
            color="red"
            style={styles.rowNumber}
          >
            Row {row}
          </Text>
          <Text
            typed
            variant="support"
            color="ink"
            style={[layout.fill, large && layout.wholeLine]}
          >
            {message}
          </Text>
        </View>
      ))}
      {problems.length > shown && (
        <Button
          kind="plain"
          size="small"
          label="Show more"
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </SectionPanel>
  );
}
