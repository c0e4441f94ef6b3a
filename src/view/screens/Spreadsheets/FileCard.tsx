import { countOf, formatCount } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  ChoiceRow,
  IconButton,
  IconTile,
  Notice,
  Text,
  layout,
} from '../../elements';
import { styles } from './SpreadsheetsStyle';
import type { Import, Report } from './useImport';

const tallies = [
  { count: 'created', planned: 'To add', done: 'Added' },
  { count: 'updated', planned: 'To update', done: 'Updated' },
  { count: 'unchanged', planned: 'Unchanged', done: 'Unchanged' },
  { count: 'skipped', planned: 'With problems', done: 'Left out' },
] as const;

function Tallies({ report }: { report: Report }): ReactElement {
  return (
    <View style={layout.wrap}>
      {tallies.map(({ count, planned, done }) => (
        <View key={count} accessible style={styles.tally}>
          <Text variant="header" typed>
            {formatCount(report[count])}
          </Text>
          <Text variant="caption">{report.preview ? planned : done}</Text>
        </View>
      ))}
    </View>
  );
}

export function FileCard({
  attempt: { file, report },
  busy,
  send,
  forget,
}: Required<Import>): ReactElement {
  const imported = report?.preview === false;
  const standing =
    report && report.created + report.updated === 0
      ? 'Nothing to import'
      : 'Not imported yet';
  const asksAboutStock =
    report?.preview && (report.overwriteStock || report.stockKept > 0);
  return (
    <Card>
      <View style={layout.row}>
        <IconTile
          name={imported ? 'check' : 'sheet'}
          tone={imported ? 'good' : 'accent'}
        />
        <View aria-live="polite" style={layout.fill}>
          <Text typed weight="Bold" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption">{imported ? 'Imported' : standing}</Text>
        </View>
        <IconButton
          kind="soft"
          icon="close"
          label="Close this file"
          disabled={busy}
          onPress={forget}
        />
      </View>
      {report && <Tallies report={report} />}
      {asksAboutStock && (
        <ChoiceRow
          role="checkbox"
          checked={report.overwriteStock}
          title="Overwrite stock counts"
          detail={
            report.overwriteStock
              ? 'The file’s counts will replace yours, even where you have sold some since'
              : `The file has a different count for ${countOf(
                  report.stockKept,
                  'item',
                )}. Yours stay unless you tick this`
          }
          onPress={() =>
            busy ||
            send({ preview: true, overwriteStock: !report.overwriteStock })
          }
        />
      )}
      {report?.notes.map(note => (
        <Notice key={note} tone="info" detail={note} />
      ))}
    </Card>
  );
}
