import { formatNaira, formatPercent, shareOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { Text } from '../Text';

/** What is left of a price after the fee, or the fee alone until there is a price. */
export function SellersShare({ kobo }: { kobo?: number | null }): ReactElement {
  const { feeBasisPoints } = useMyStore();
  const fee = formatPercent(feeBasisPoints);
  return (
    <Text typed variant="caption">
      {kobo
        ? `You get ${formatNaira(
            kobo - shareOf(kobo, feeBasisPoints),
          )} after our ${fee} fee`
        : `Our fee is ${fee} of each sale`}
    </Text>
  );
}
