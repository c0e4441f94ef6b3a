import { formatDateAndTime, formatPhone } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Outbox, SentMessage } from '../../standIns/outbox';
import type { Guide } from '../devServer';
import { Card, List, Row } from './parts';

const MESSAGES_SHOWN = 8;

export function LoginsCard(props: {
  logins: Guide['logins'];
  reviewers: string[];
}): VNode {
  return (
    <Card
      id="logins"
      title="Logins"
      hint="Sign in with one of these, or with any Nigerian mobile number to open a new store. Codes arrive in the outbox, and the app’s also show at the top of its screen."
    >
      <ul>
        {props.logins.map(({ store, handle, phone }) => (
          <Row key={handle} title={formatPhone(phone)} detail={store}>
            <a class="button" href={`/s/${handle}`} target="_blank">
              Web store
            </a>
          </Row>
        ))}
        {props.reviewers.map(email => (
          <Row key={email} title={email} detail="Reviewer">
            <a class="button" href="/admin" target="_blank">
              Desk
            </a>
          </Row>
        ))}
      </ul>
    </Card>
  );
}

function Message({ message }: { message: SentMessage }): VNode {
  const { to, medium, subject, body, sentAt } = message;
  const code = /\bcode\b/i.test(body) && /\b\d{6}\b/.exec(body)?.[0];
  const textAndLinks = body.split(/(https?:\/\/\S*[\w-])/);
  return (
    <Row
      title={formatPhone(to)}
      detail={formatDateAndTime(sentAt)}
      pill={{ label: medium === 'sms' ? 'SMS' : 'E-mail', tone: 'neutral' }}
    >
      {code && <strong class="code tone-accent">{code}</strong>}
      {subject && <strong>{subject}</strong>}
      <p class="message">
        {textAndLinks.map((part, index) =>
          index % 2 === 1 ? <a href={part}>{part}</a> : part,
        )}
      </p>
    </Row>
  );
}

export function OutboxCard(props: { outbox: Outbox; to?: string }): VNode {
  const messages = props.outbox.messages(props.to).slice(0, MESSAGES_SHOWN);
  return (
    <Card
      id="outbox"
      title="Outbox"
      hint="The newest SMS and e-mail. None of it leaves this machine."
    >
      <form action="/dev" class="row">
        <label>
          Phone or e-mail
          <input name="to" value={props.to} placeholder="Everyone" />
        </label>
        <button class="primary">Refresh</button>
      </form>
      <List empty="Nothing has been sent. Ask for a sign-in code, then refresh.">
        {messages.map(message => (
          <Message message={message} />
        ))}
      </List>
    </Card>
  );
}
