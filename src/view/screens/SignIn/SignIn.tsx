import {
  CODE_RESEND_SECONDS,
  type Contact,
  type SignedIn,
} from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../../shared/context/ServicesContext';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { openSession, saveSession } from '../../../shared/redux/sessionThunks';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../../shared/services/accountService';
import { toast } from '../../elements';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';
import { NotificationStep } from './NotificationStep';

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { push } = useDevice();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [sent, setSent] = useState<{ contact: Contact; at: number }>();
  const [awaitingCode, setAwaitingCode] = useState(false);
  const [signedIn, setSignedIn] = useState<SignedIn>();

  async function sendCode(contact: Contact): Promise<void> {
    await requestCode(contact).unwrap();
    setSent({ contact, at: Date.now() });
  }

  async function askForCode(contact: Contact): Promise<void> {
    const justSent =
      sent &&
      shallowEqual(sent.contact, contact) &&
      Date.now() - sent.at < CODE_RESEND_SECONDS * 1000;
    if (!justSent) {
      await sendCode(contact);
    }
    setAwaitingCode(true);
  }

  async function verify(contact: Contact, code: string): Promise<void> {
    const session = await verifyCode({ ...contact, code }).unwrap();
    await dispatch(saveSession(session));
    if ((await push.permission()) === 'unasked') {
      setSignedIn(session);
    } else {
      await dispatch(openSession(session));
    }
  }

  if (signedIn) {
    return (
      <NotificationStep
        onDone={() => dispatch(openSession(signedIn)).catch(toast.failed)}
      />
    );
  }
  if (sent && awaitingCode) {
    return (
      <CodeStep
        contact={sent.contact}
        sentAt={sent.at}
        onVerify={code => verify(sent.contact, code)}
        onResend={() => sendCode(sent.contact)}
        onBack={() => setAwaitingCode(false)}
      />
    );
  }
  return <ContactStep last={sent?.contact} onSend={askForCode} />;
}
