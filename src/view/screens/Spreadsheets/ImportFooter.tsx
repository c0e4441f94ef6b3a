import { useNavigation } from '@react-navigation/native';
import { countOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../constants/routes';
import { useOnline } from '../../../shared/redux/hooks';
import { isRefusal } from '../../../shared/services/apiError';
import { Button, Notice, Pulse, Text } from '../../elements';
import { styles } from './SpreadsheetsStyle';
import { FIRST_LOOK, type Import } from './useImport';

function Progress({ sent }: { sent: number }): ReactElement {
  const percent = Math.floor(sent * 100);
  const words =
    sent < 1 ? `Sending the file: ${percent}%` : 'Working through the rows';
  return (
    <>
      <Text variant="support">{words}</Text>
      <View
        role="progressbar"
        aria-label={words}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <Pulse style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

function NextStep({
  attempt: { report, problem },
  pickFile,
  send,
}: Required<Import>): ReactElement {
  const navigation = useNavigation<ScreenProps<'Spreadsheets'>['navigation']>();
  const offline = !useOnline();
  if (report?.preview === false) {
    return (
      <Button
        label="See your catalogue"
        onPress={() =>
          navigation.popTo('Tabs', {
            screen: 'Catalogue',
            params: { shelf: 'All' },
          })
        }
      />
    );
  }
  if (report && report.created + report.updated > 0) {
    const { created, updated, overwriteStock } = report;
    return (
      <Button
        label={`Import ${countOf(created + updated, 'item')}`}
        disabled={offline}
        onPress={() => send({ preview: false, overwriteStock })}
      />
    );
  }
  return report || isRefusal(problem) ? (
    <Button kind="outline" label="Choose another file" onPress={pickFile} />
  ) : (
    <Button label="Try again" onPress={() => send(FIRST_LOOK)} />
  );
}

export function ImportFooter(importing: Required<Import>): ReactElement {
  const { sent, problem, report } = importing.attempt;
  if (sent !== undefined) {
    return <Progress sent={sent} />;
  }
  return (
    <>
      {problem && report && <Notice tone="bad" detail={problem.message} />}
      <NextStep {...importing} />
    </>
  );
}
