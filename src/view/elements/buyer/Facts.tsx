import type { Fact } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { ValueRow } from '../ValueRow';

export function Facts({ rows }: { rows: Fact[] }): ReactElement[] {
  return rows.map(([label, value], position) => (
    <ValueRow key={position} typedLabel label={label} value={value} />
  ));
}
