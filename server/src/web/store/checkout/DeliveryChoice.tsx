import {
  DELIVERY_HINT,
  MOST_DELIVERY_ROWS,
  feeLabel,
  mustChooseWay,
  type DeliveryWay,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Choices } from '../../parts/Choices';
import { SelectField } from '../../parts/Field';
import { pricedChoice, readPricedChoice } from '../pricedChoice';

export function chosenWay(
  ways: DeliveryWay[],
  { typed }: Form,
): DeliveryWay | undefined {
  const { id = '' } = readPricedChoice(typed.delivery);
  return typed.delivery ? ways.find(way => way.id === id) : undefined;
}

export function DeliveryChoice({
  ways,
  form,
}: {
  ways: DeliveryWay[];
  form: Form;
}): VNode {
  const chosen = chosenWay(ways, form);
  // The area stays chosen even if its fee has changed since.
  const delivery = chosen && pricedChoice(chosen.id, chosen.feeKobo);
  // Told with the other fields' errors, it costs the buyer no further try.
  const missed = form.status === 400 && !chosen && mustChooseWay(ways);
  const errors = missed
    ? { delivery: DELIVERY_HINT, ...form.errors }
    : form.errors;
  const field = {
    form: { ...form, errors, typed: { delivery } },
    name: 'delivery',
    label: 'How to get it',
  };
  const choices = ways.map(({ id, name, feeKobo, detail }) => ({
    value: pricedChoice(id, feeKobo),
    label: name,
    amount: feeLabel(feeKobo),
    detail,
  }));
  return choices.length <= MOST_DELIVERY_ROWS ? (
    <Choices {...field} look="rows" choices={choices} />
  ) : (
    <SelectField
      {...field}
      prompt="Choose your area"
      choices={choices.map(({ value, label, detail, amount }) => ({
        value,
        label: `${label} · ${detail ?? amount}`,
      }))}
    />
  );
}
