import {
  addressWords,
  feeLabel,
  formatNaira,
  hasBooking,
  protectionNote,
  totalOf,
} from '@rumfa/contract';
import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useOnline } from '../../../shared/redux/hooks';
import {
  Card,
  FormProblem,
  Notice,
  Screen,
  Text,
  TextField,
  ValueRow,
} from '../../elements';
import {
  ChangesNotice,
  LineProblem,
  MethodChoice,
  ShopNotices,
  TotalBar,
} from '../../elements/buyer';
import { OrderLineRow } from '../../elements/order';
import { BookingField } from './BookingField';
import { ContactCard } from './ContactCard';
import { DeliveryField } from './DeliveryField';
import { useCheckout, type Sale } from './useCheckout';

export function CheckoutForm(sale: Sale): ReactElement {
  const { shop, cart, quote } = sale;
  const online = useOnline();
  const { form, ways, way, totalKobo } = useCheckout(sale);
  const { control } = form;
  const method = useController({ control, name: 'method' });
  const serviceOnly = quote.fulfilment === 'service';
  const address = addressWords(quote, ways);

  const footer = (
    <>
      {online ? (
        <FormProblem form={form} />
      ) : (
        <Text variant="caption" color="amber" role="alert" centered>
          Nothing was charged. Connect to place your order.
        </Text>
      )}
      <TotalBar
        totalKobo={totalKobo}
        feeToCome={ways.length > 0 && !way}
        action={{
          label: 'Place order',
          busy: form.busy,
          disabled: !online || shop.closedNotice !== null,
          onPress: form.submit,
        }}
      />
    </>
  );

  return (
    <Screen title="Checkout" subtitle={shop.name} footer={footer}>
      <ShopNotices shop={shop} />
      <ChangesNotice cart={cart} totalKobo={totalKobo} />
      <Card title="Your order">
        {cart.lines.map((line, position) => (
          <Fragment key={position}>
            <OrderLineRow line={line} />
            <LineProblem problem={cart.problemWith(line)} />
          </Fragment>
        ))}
      </Card>
      <ContactCard control={control} emailRequired={shop.emailRequired} />
      <Card title={serviceOnly ? 'Booking' : 'Delivery'}>
        {ways.length > 0 && <DeliveryField control={control} ways={ways} />}
        {hasBooking(quote) && <BookingField control={control} />}
        <TextField
          control={control}
          name="address"
          label={serviceOnly ? `${address.label} (optional)` : address.label}
          hint={address.hint}
          autoComplete="street-address"
          multiline
        />
      </Card>
      <Card title="Payment">
        <MethodChoice
          methods={shop.paymentMethods}
          value={method.field.value}
          problem={method.fieldState.error?.message}
          onChange={method.field.onChange}
        />
        <Notice {...protectionNote(quote.protected)} />
        {ways.length > 0 && (
          <>
            <ValueRow label="Items" value={formatNaira(totalOf(cart.lines))} />
            <ValueRow
              label="Delivery"
              value={way ? feeLabel(way.feeKobo) : 'Not chosen yet'}
            />
          </>
        )}
        <Text variant="caption">
          The payment page opens in your browser. Come back here once you have
          paid.
        </Text>
      </Card>
    </Screen>
  );
}
