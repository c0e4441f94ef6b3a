import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function SpreadsheetsScreen(): ReactElement {
  return <Screen title="Spreadsheets" />;
}
