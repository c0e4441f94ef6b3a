import { createHash } from 'node:crypto';
import { purchaseFacts, purchaseIcon, type Purchase } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { DisputeSides } from '../../parts/DisputeSides';
import { Document } from '../../parts/Document';
import { FormErrors } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import { Icon } from '../../parts/Icon';
import { OrderLines, Total } from '../../parts/OrderLines';
import { StatusPill } from '../../parts/Pill';
import { Facts, Section } from '../../parts/Section';
import { Timeline } from '../../parts/Timeline';
import { TopBar } from '../../parts/TopBar';
import { ChatButton, type ChatPlace } from '../ChatButton';
import { Footer } from '../Footer';
import { OrderActions } from './OrderActions';
import { OrderLink } from './OrderLink';
import type { OrderProps } from './OrderStep';
import { Refunds } from './Refunds';

/** Changes whenever the page has something new to say. */
function versionOf({
  timeline,
  money,
  actions,
  refunds,
  dispute,
}: Purchase): string {
  const news = [timeline, money, actions, refunds, dispute?.sellerResponse];
  return createHash('sha256').update(JSON.stringify(news)).digest('base64url');
}

function Progress(props: OrderProps & { form: Form }): VNode {
  const { purchase, form } = props;
  const { money, dispute } = purchase;
  return (
    <div class="stack">
      <FormErrors form={form} beside={['method']} />
      <div class="card stack">
        <Headline icon={purchaseIcon(purchase)} {...money}>
          <StatusPill order={purchase} />
        </Headline>
        <Refunds {...props} />
        <OrderActions {...props} />
      </div>
      {dispute && (
        <Section title="The problem">
          <DisputeSides dispute={dispute} buyerTitle="Your report" />
        </Section>
      )}
      <Section title="Timeline">
        <Timeline order={purchase} />
      </Section>
    </div>
  );
}

function Particulars({
  token,
  purchase,
  place,
}: OrderProps & { place: ChatPlace }): VNode {
  return (
    <div class="stack">
      <Section title="Items">
        <OrderLines lines={purchase.lines} />
        <Total kobo={purchase.totalKobo} />
        {purchase.paidAt && (
          <a class="button outline" href={`/o/${token}/receipt`}>
            <Icon name="receipt" />
            Receipt
          </a>
        )}
      </Section>
      <Section title="Details">
        <Facts rows={purchaseFacts(purchase)} />
        <ChatButton
          look="button outline"
          label="Chat with the seller"
          place={place}
        />
      </Section>
      <OrderLink url={purchase.url} />
    </div>
  );
}

export function OrderPage(props: OrderProps & { form: Form }): VNode {
  const { token, purchase } = props;
  const { handle, name } = purchase.store;
  const place = { handle, storeName: name, buyerToken: token };
  const unpaid = purchase.status === 'awaiting_payment';
  const refresh = (
    <noscript>
      <meta http-equiv="refresh" content={`30; url=/o/${token}`} />
    </noscript>
  );
  return (
    <Document
      width="medium"
      title={`Order ${purchase.ref} · ${name}`}
      head={unpaid && refresh}
    >
      <TopBar
        back={{
          href: `/s/${handle}`,
          label: 'Go to the store',
          title: `Order ${purchase.ref}`,
          subtitle: name,
        }}
      >
        <ChatButton look="round" place={place} />
      </TopBar>
      <main
        class="wrap columns"
        data-order={`/o/${token}`}
        data-version={versionOf(purchase)}
        data-unpaid={unpaid || undefined}
      >
        <Progress {...props} />
        <Particulars {...props} place={place} />
      </main>
      <p class="unseen" id="news" role="status" />
      <Footer />
    </Document>
  );
}
