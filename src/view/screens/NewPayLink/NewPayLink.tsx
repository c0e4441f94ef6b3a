import { WHAT_PROTECTING_DOES, type PayLink } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { messageQueued, sellerChat } from '../../../shared/chat';
import { useAppDispatch, useMyStore } from '../../../shared/redux/hooks';
import {
  MenuGroup,
  Screen,
  SwitchField,
  Text,
  UnsavedGuard,
  useSchemaForm,
} from '../../elements';
import { StandingNotice } from '../../elements/store';
import { payLinkMessage } from '../PayLinks/useLinkSharing';
import { draftSchema } from './draft';
import { DraftFooter } from './DraftFooter';
import { Lines } from './Lines';
import { LinkReady } from './LinkReady';
import { useMakeLink } from './useMakeLink';

export function NewPayLinkScreen({
  navigation,
  route,
}: ScreenProps<'NewPayLink'>): ReactElement {
  const conversationId = route.params?.conversationId;
  const store = useMyStore();
  const makeLink = useMakeLink();
  const dispatch = useAppDispatch();
  const [made, setMade] = useState<PayLink>();
  const form = useSchemaForm(
    draftSchema,
    { lines: [], protected: true },
    async draft => {
      const link = await makeLink(draft);
      if (conversationId) {
        const message = { id: link.id, body: payLinkMessage(link, store.name) };
        dispatch(messageQueued({ chat: sellerChat(conversationId), message }));
        navigation.goBack();
      } else {
        setMade(link);
      }
    },
  );

  if (made) {
    return <LinkReady link={made} />;
  }
  return (
    <Screen
      title="New pay link"
      footer={
        <DraftFooter
          form={form}
          label={conversationId ? 'Send in chat' : 'Make link'}
        />
      }
    >
      <StandingNotice />
      <Lines form={form} />
      <MenuGroup>
        <SwitchField
          control={form.control}
          name="protected"
          icon="shield"
          tone="good"
          title="Protect this order"
          detail={WHAT_PROTECTING_DOES}
        />
      </MenuGroup>
      {store.deliveryAreas.length > 0 && (
        <Text variant="caption" centered>
          If the buyer picks one of your delivery areas, its fee is added.
        </Text>
      )}
      <UnsavedGuard when={form.unsaved} />
    </Screen>
  );
}
