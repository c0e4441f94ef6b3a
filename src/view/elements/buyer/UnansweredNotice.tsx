import { StackActions, useNavigation } from '@react-navigation/native';
import { formatNaira } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  dropCheckout,
  selectUnanswered,
  sendCheckout,
  type SentCheckout,
} from '../../../shared/buyer';
import {
  useAppDispatch,
  useAppSelector,
  useOnline,
} from '../../../shared/redux/hooks';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { toast } from '../toast';

type Step = 'send' | 'drop';

/** Offers a checkout whose reply was lost. It is never sent again without a tap. */
export function UnansweredNotice({
  handle,
}: {
  handle: string;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const online = useOnline();
  const unanswered = useAppSelector(state => selectUnanswered(state, handle));
  const [busy, setBusy] = useState<Step | null>(null);

  async function take(step: Step, sent: SentCheckout): Promise<void> {
    setBusy(step);
    try {
      if (step === 'drop') {
        await dispatch(dropCheckout(sent));
      } else {
        const { buyerToken } = await dispatch(sendCheckout(sent));
        navigation.dispatch(StackActions.push('Purchase', { buyerToken }));
      }
    } catch (error) {
      toast.failed(error);
    }
    setBusy(null);
  }

  return unanswered ? (
    <Notice
      tone="info"
      icon="clock"
      title={`Your order for ${formatNaira(
        unanswered.summary.totalKobo,
      )} was interrupted`}
      detail="Nothing was charged. Going on will not order it twice."
    >
      <View style={layout.wrap}>
        <Button
          size="small"
          label="Go on with it"
          busy={busy === 'send'}
          disabled={!online || busy === 'drop'}
          onPress={() => take('send', unanswered)}
        />
        <Button
          size="small"
          kind="outline"
          label="Drop it"
          busy={busy === 'drop'}
          disabled={!online || busy === 'send'}
          onPress={() => take('drop', unanswered)}
        />
      </View>
    </Notice>
  ) : null;
}
