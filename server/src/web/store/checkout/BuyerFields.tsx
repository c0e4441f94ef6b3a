import {
  addressWords,
  hasBooking,
  inLagos,
  shopWords,
  type DeliveryWay,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { TextArea, TextField } from '../../parts/Field';
import { DeliveryChoice } from './DeliveryChoice';

export function ContactCard({ shop, form }: { shop: Shop; form: Form }): VNode {
  const linkHint = shopWords.orderLinkHint;
  return (
    <section class="card stack">
      <h2>Your details</h2>
      <TextField
        form={form}
        name="buyerName"
        label="Name"
        input={{ autocomplete: 'name' }}
      />
      <TextField
        form={form}
        name="buyerPhone"
        label="Phone number"
        hint={shop.emailRequired ? undefined : linkHint}
        input={{ type: 'tel', autocomplete: 'tel' }}
      />
      <TextField
        form={form}
        name="buyerEmail"
        label="E-mail"
        hint={shop.emailRequired ? linkHint : undefined}
        optional={!shop.emailRequired}
        input={{ type: 'email', autocomplete: 'email' }}
      />
    </section>
  );
}

interface FulfilmentCardProps {
  quote: Quote;
  ways: DeliveryWay[];
  form: Form;
  now: Date;
}

export function FulfilmentCard({
  quote,
  ways,
  form,
  now,
}: FulfilmentCardProps): VNode {
  const serviceOnly = quote.fulfilment === 'service';
  return (
    <section class="card stack">
      <h2>{serviceOnly ? 'Booking' : 'Delivery'}</h2>
      {ways.length > 0 && <DeliveryChoice ways={ways} form={form} />}
      {hasBooking(quote) && (
        <TextField
          form={form}
          name="bookedFor"
          label="Date and time"
          hint={shopWords.bookingHint}
          optional
          input={{
            type: 'datetime-local',
            min: inLagos(now).format('YYYY-MM-DDTHH:mm'),
          }}
        />
      )}
      <TextArea
        form={form}
        name="address"
        {...addressWords(quote, ways)}
        optional={serviceOnly}
      />
    </section>
  );
}
