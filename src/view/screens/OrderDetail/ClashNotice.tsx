import { StackActions, useNavigation } from '@react-navigation/native';
import { countOf, formatTime } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, Notice } from '../../elements';
import type { ActionButtonsProps } from './actionProps';

export function ClashNotice({
  order: { actions, clashes },
  onChoose,
}: ActionButtonsProps): ReactElement | null {
  const navigation = useNavigation();
  const online = useOnline();
  if (clashes.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="waiting"
      icon="calendar"
      title={`Clashes with ${countOf(clashes.length, 'other booking')}`}
      detail="If you cannot fit this one in, agree another time that day with the buyer, or decline it."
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
      {actions.includes('refund') && (
        <Button
          kind="outline"
          size="small"
          label="Decline this one"
          disabled={!online}
          onPress={() => onChoose('refund')}
        />
      )}
    </Notice>
  );
}
