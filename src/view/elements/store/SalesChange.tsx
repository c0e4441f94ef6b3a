import type { ReactElement } from 'react';
import { describeChange } from '../../../shared/utils/describeChange';
import { Pill } from '../Pill';

export function SalesChange({
  now,
  before,
}: {
  now: number;
  before: number;
}): ReactElement | null {
  return now === 0 && before === 0 ? null : (
    <Pill {...describeChange(now, before)} />
  );
}
