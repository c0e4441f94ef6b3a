import type { ExportSubject, SpreadsheetFormat } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { shareExport } from '../../../shared/services/spreadsheetService';
import {
  Button,
  Card,
  Chips,
  FieldFrame,
  toast,
  type Option,
} from '../../elements';

const subjects: Option<ExportSubject>[] = [
  { value: 'items', label: 'Items' },
  { value: 'orders', label: 'Orders' },
  { value: 'payouts', label: 'Payouts' },
];

const formats: Option<SpreadsheetFormat>[] = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

export function ExportCard(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [subject, setSubject] = useState<ExportSubject>('items');
  const [format, setFormat] = useState<SpreadsheetFormat>('xlsx');
  const [busy, setBusy] = useState(false);

  async function share(): Promise<void> {
    setBusy(true);
    await dispatch(shareExport(subject, format)).catch(toast.failed);
    setBusy(false);
  }

  return (
    <Card title="Export your records">
      <FieldFrame label="Records">
        <Chips
          label="Records"
          options={subjects}
          value={subject}
          onChange={setSubject}
        />
      </FieldFrame>
      <FieldFrame label="File type">
        <Chips
          label="File type"
          options={formats}
          value={format}
          onChange={setFormat}
        />
      </FieldFrame>
      <Button
        kind="outline"
        icon="download"
        label={`Export ${subject}`}
        busy={busy}
        disabled={!online}
        onPress={share}
      />
    </Card>
  );
}
