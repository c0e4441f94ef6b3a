import { formatDateAndTime } from '@rumfa/contract';
import type { VNode } from 'preact';
import {
  isPaidByHand,
  type Matter,
  type StoreCard,
} from '../../../features/desk';
import type { Form } from '../../forms';
import { DisputeSides } from '../../parts/DisputeSides';
import { FormErrors, TextArea, TextField } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import { Notice } from '../../parts/Notice';
import { Facts } from '../../parts/Section';
import { Frame } from '../parts/Frame';
import { PostForm } from '../parts/PostForm';
import { reachRows } from '../parts/reachRows';
import { paths } from '../paths';
import { actionWords } from '../wording';
import { questionOf } from './questions';

function Payee({ store }: { store: StoreCard }): VNode {
  const { suspendedAt, payoutsPausedUntil } = store;
  return (
    <>
      <div class="side">
        <Facts
          rows={[
            ['Bank', store.bankName],
            ['Account', store.accountNumber],
            ['Name', store.accountName],
            ...reachRows(store.phone, store.email),
          ]}
        />
      </div>
      {suspendedAt && (
        <Notice
          tone="alarm"
          icon="pause"
          title="This store is suspended, so send it nothing"
        />
      )}
      {payoutsPausedUntil && (
        <Notice
          tone="alarm"
          icon="pause"
          title={`This account is new, so send it nothing until ${formatDateAndTime(
            payoutsPausedUntil,
          )}`}
        />
      )}
    </>
  );
}

function Background({ action, order, store }: Matter): VNode | null {
  if (store && action.includes('Payout')) {
    return <Payee store={store} />;
  }
  return (
    order && (
      <>
        <div class="side">
          <Facts
            rows={[
              ['Order', order.ref],
              ['Store', store?.name],
              ['Buyer', order.buyerName],
              ...reachRows(order.buyerPhone, null),
            ]}
          />
        </div>
        {order.dispute?.outcome === 'open' && (
          <DisputeSides
            dispute={order.dispute}
            buyerTitle="The buyer’s report"
          />
        )}
      </>
    )
  );
}

function reasonWords({ action }: Matter): { label: string; hint: string } {
  if (action === 'releaseOrder' || action === 'refundOrder') {
    return {
      label: 'Reason, which both sides read',
      hint: 'They do not see your name.',
    };
  }
  return {
    label: isPaidByHand(action) ? 'Reason and bank reference' : 'Reason',
    hint: 'Only reviewers read this.',
  };
}

function wayBack({ order, store }: Matter): string {
  if (order) {
    return paths.order(order.ref);
  }
  return store ? paths.store(store.id) : paths.queue();
}

export function DecidePage({
  matter,
  form,
}: {
  matter: Matter;
  form: Form;
}): VNode {
  const { action, id, problem, version } = matter;
  const { confirm, ...question } = questionOf(matter);
  return (
    <Frame title={question.title} narrow>
      <PostForm class="card stack" action={paths.decide(action, id)}>
        <input type="hidden" name="version" value={version} />
        <Headline icon={actionWords[action].icon} {...question} />
        <FormErrors form={form} beside={['paid', 'reason']} />
        {problem && <Notice tone="waiting" icon="info" title={problem} />}
        <Background {...matter} />
        {isPaidByHand(action) && (
          <TextField
            form={form}
            name="paid"
            label="Amount you paid"
            hint="As the bank’s receipt shows it."
            input={{ inputMode: 'decimal', autocomplete: 'off' }}
          />
        )}
        <TextArea form={form} name="reason" {...reasonWords(matter)} />
        <button class="button confirm">{confirm}</button>
        <a class="button plain" href={wayBack(matter)}>
          Cancel
        </a>
      </PostForm>
    </Frame>
  );
}
