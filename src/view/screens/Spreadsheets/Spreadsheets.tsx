import type { ReactElement } from 'react';
import { Notice, Screen } from '../../elements';
import { ExportCard } from './ExportCard';
import { FileCard } from './FileCard';
import { ImportFooter } from './ImportFooter';
import { ImportIntro } from './ImportIntro';
import { ProblemsCard } from './ProblemsCard';
import { SampleCard } from './SampleCard';
import { useImport } from './useImport';

export function SpreadsheetsScreen(): ReactElement {
  const importing = useImport();
  const { attempt } = importing;
  const report = attempt?.report;
  if (!attempt) {
    return (
      <Screen title="Import and export">
        <ImportIntro onChoose={importing.pickFile} />
        <ExportCard />
      </Screen>
    );
  }
  return (
    <Screen
      key={String(report?.preview)}
      title="Import items"
      footer={<ImportFooter {...importing} attempt={attempt} />}
    >
      <FileCard {...importing} attempt={attempt} />
      {attempt.problem && !report && (
        <Notice tone="bad" detail={attempt.problem.message} />
      )}
      {report && report.problems.length > 0 && (
        <ProblemsCard problems={report.problems} />
      )}
      {report?.preview && report.sample.length > 0 && (
        <SampleCard report={report} />
      )}
    </Screen>
  );
}
