import { StackActions, useNavigation } from '@react-navigation/native';
import { countOf, formatTime, type Order } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../elements';

export function ClashNotice({
  order: { clashes },
}: {
  order: Order;
}): ReactElement | null {
  const navigation = useNavigation();
  if (clashes.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="waiting"
      icon="calendar"
      title={`Clashes with ${countOf(clashes.length, 'other booking')}`}
      detail="If you cannot fit this one in, agree another time with the buyer or decline it below."
    >
      {clashes.map(({ ref, bookedFor }) => (
        <Button
          key={ref}
          kind="outline"
          size="small"
          label={`See ${ref}, ${formatTime(bookedFor)}`}
          onPress={() =>
            navigation.dispatch(StackActions.push('OrderDetail', { ref }))
          }
        />
      ))}
    </Notice>
  );
}
