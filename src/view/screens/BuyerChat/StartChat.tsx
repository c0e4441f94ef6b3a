import { formatPhone, newChatSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import {
  detailsTyped,
  selectBuyerDetails,
  useShop,
} from '../../../shared/buyer';
import {
  useAppDispatch,
  useAppSelector,
  useOnline,
} from '../../../shared/redux/hooks';
import { useStartChatMutation } from '../../../shared/services/chatService';
import {
  Button,
  Card,
  FormProblem,
  IconTile,
  Screen,
  Text,
  TextField,
  useSchemaForm,
} from '../../elements';

export function StartChat({ handle }: { handle: string }): ReactElement {
  const online = useOnline();
  const [start] = useStartChatMutation();
  const dispatch = useAppDispatch();
  const shop = useShop(handle).data;
  const { buyerPhone } = useAppSelector(selectBuyerDetails);
  const form = useSchemaForm(newChatSchema, { buyerPhone }, async values => {
    await start({ handle, ...values }).unwrap();
    dispatch(detailsTyped({ buyerPhone: formatPhone(values.buyerPhone) }));
  });
  return (
    <Screen
      typedTitle
      title={shop?.name ?? 'Chat'}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label="Start chat"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card>
        <IconTile name="chat" />
        <Text variant="header" role="heading">
          Ask a question
        </Text>
        <Text color="grey">
          Give your number first, so the seller can reach you if you leave.
        </Text>
        <TextField
          control={form.control}
          name="buyerPhone"
          label="Phone number"
          icon="phone"
          placeholder="0803 123 4567"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
