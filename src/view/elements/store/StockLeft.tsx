import { LOW_STOCK } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Pill } from '../Pill';

export function StockLeft({ stock }: { stock: number }): ReactElement {
  return stock === 0 ? (
    <Pill tone="bad" label="Sold out" />
  ) : (
    <Pill
      tone={stock <= LOW_STOCK ? 'waiting' : 'neutral'}
      label={`${stock.toLocaleString('en-US')} left`}
    />
  );
}
