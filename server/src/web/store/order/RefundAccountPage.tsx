import { purchaseWords, type Bank } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { FormErrors, SelectField, TextField } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import { OrderStep, type OrderProps } from './OrderStep';

export function RefundAccountPage({
  banks,
  form,
  ...order
}: OrderProps & { banks: Bank[]; form: Form }): VNode {
  return (
    <OrderStep {...order} title="Your refund">
      <form
        class="card stack"
        method="post"
        action={`/o/${order.token}/refund`}
        noValidate
      >
        <Headline icon="bank" {...purchaseWords.refundAccount} />
        <FormErrors form={form} beside={['bankCode', 'accountNumber']} />
        <SelectField
          form={form}
          name="bankCode"
          label="Bank"
          prompt="Choose your bank"
          choices={banks.map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
        />
        <TextField
          form={form}
          name="accountNumber"
          label="Account number"
          hint="10 digits. Check each one: a refund cannot be sent twice."
          input={{ inputMode: 'numeric', autocomplete: 'off' }}
        />
        <button class="button">Send my refund here</button>
      </form>
    </OrderStep>
  );
}
