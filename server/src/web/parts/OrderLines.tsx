import {
  formatNaira,
  lineIcons,
  totalOf,
  type OrderLine,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Thumb } from './Thumb';

export function OrderLines({
  lines,
}: {
  lines: (OrderLine & { problem?: string | null })[];
}): VNode {
  return (
    <ul class="lines typed">
      {lines.map(line => (
        <li>
          <Thumb url={line.photoUrl} icon={lineIcons[line.kind]} />
          <div>
            <p>{line.nameSnapshot}</p>
            {line.note && <p class="quiet written">{line.note}</p>}
            <p class="spread">
              <span class="quiet">
                {line.kind !== 'delivery' &&
                  `${line.qty} × ${formatNaira(line.unitKobo)}`}
              </span>
              <b class="amount">{formatNaira(totalOf([line]))}</b>
            </p>
            {line.problem && <p class="error">{line.problem}</p>}
          </div>
        </li>
      ))}
    </ul>
  );
}

export function Total({
  label = 'Total',
  kobo,
}: {
  label?: string;
  kobo: number;
}): VNode {
  return (
    <p class="total spread">
      <span>{label}</span>
      <b class="amount">{formatNaira(kobo)}</b>
    </p>
  );
}
