import {
  formatDate,
  formatNaira,
  purchaseWords,
  type PurchaseSummary,
} from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import type { Form } from '../../forms';
import { Document } from '../../parts/Document';
import { FormErrors, TextField } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import { StatusPill } from '../../parts/Pill';
import { TopBar } from '../../parts/TopBar';
import { Footer } from '../Footer';

function Frame({ children }: { children: ComponentChildren }): VNode {
  return (
    <Document width="narrow" title="Find my order · Rumfa">
      <TopBar />
      <main class="wrap stack">{children}</main>
      <Footer />
    </Document>
  );
}

interface ContactPageProps {
  form: Form;
  byEmail: boolean;
  canText: boolean;
}

export function ContactPage({
  form,
  byEmail,
  canText,
}: ContactPageProps): VNode {
  const [name, other] = byEmail ? ['email', 'phone'] : ['phone', 'email'];

  return (
    <Frame>
      <form
        class="card stack"
        method="post"
        action={`/find?by=${name}`}
        noValidate
      >
        <Headline
          icon="search"
          title="Find my order"
          detail={`Enter the ${
            byEmail ? 'e-mail' : 'number'
          } you ordered with, and we will send you a code.`}
        />
        <FormErrors form={form} beside={[name]} />
        <TextField
          form={form}
          name={name}
          label={byEmail ? 'E-mail' : 'Phone number'}
          input={
            byEmail
              ? { type: 'email', autocomplete: 'email' }
              : { type: 'tel', autocomplete: 'tel' }
          }
        />
        <button class="button">Send code</button>
        {canText && (
          <a class="button plain" href={`/find?by=${other}`}>
            {byEmail ? 'Use my phone number' : 'Use my e-mail'}
          </a>
        )}
      </form>
    </Frame>
  );
}

export function CodePage({ form }: { form: Form }): VNode {
  const name = form.typed.email ? 'email' : 'phone';
  const contact = form.typed[name] ?? '';
  return (
    <Frame>
      <form class="card stack" method="post" action="/find/orders" noValidate>
        <Headline
          icon="lock"
          title="Enter your code"
          detail={`We sent 6 digits to ${contact}.`}
        />
        <FormErrors form={form} beside={['code']} />
        <input type="hidden" name={name} value={contact} />
        <TextField
          form={form}
          name="code"
          label="Code"
          input={{
            inputMode: 'numeric',
            autocomplete: 'one-time-code',
            autofocus: true,
          }}
        />
        <button class="button">Show my orders</button>
        <button
          class="button plain"
          formaction={`/find?by=${name}`}
          name="again"
          value="yes"
        >
          Send a new code
        </button>
      </form>
    </Frame>
  );
}

function FoundOrder({ order }: { order: PurchaseSummary }): VNode {
  return (
    <a class="card found typed" href={`/o/${order.buyerToken}`}>
      <span class="spread quiet">
        <span>{order.ref}</span>
        <span>{formatDate(order.createdAt)}</span>
      </span>
      <b>{order.storeName}</b>
      <span class="spread">
        <b class="amount">{formatNaira(order.totalKobo)}</b>
        <StatusPill order={order} />
      </span>
    </a>
  );
}

export function FoundPage({ orders }: { orders: PurchaseSummary[] }): VNode {
  return (
    <Frame>
      <h1>Your orders</h1>
      {orders.map(order => (
        <FoundOrder order={order} />
      ))}
      {orders.length === 0 && (
        <Headline level="h2" icon="receipt" {...purchaseWords.noneFound}>
          <a class="button" href="/find">
            Try another
          </a>
        </Headline>
      )}
    </Frame>
  );
}
