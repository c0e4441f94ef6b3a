import { formatNaira, type Shop } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Choices } from '../../parts/Choices';
import { SelectField } from '../../parts/Field';
import { pricedChoice, readPricedChoice } from '../pricedChoice';

const MOST_ROWS = 6;

export interface DeliveryWay {
  id: string;
  name: string;
  feeKobo: number;
  detail?: string;
}

export function feeLabel(feeKobo: number): string {
  return feeKobo > 0 ? formatNaira(feeKobo) : 'Free';
}

export function deliveryWays({
  deliveryAreas,
  pickupAddress,
}: Shop): DeliveryWay[] {
  if (!pickupAddress) {
    return deliveryAreas;
  }
  // A store that names no areas delivers to whatever address is given.
  const anywhere = { id: '', name: 'Have it delivered', feeKobo: 0 };
  return [
    ...(deliveryAreas.length > 0 ? deliveryAreas : [anywhere]),
    { id: 'pickup', name: 'Pick it up', feeKobo: 0, detail: pickupAddress },
  ];
}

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
  const field = {
    form: { ...form, typed: { delivery } },
    name: 'delivery',
    label: 'How to get it',
  };
  const choices = ways.map(({ id, name, feeKobo, detail }) => ({
    value: pricedChoice(id, feeKobo),
    label: name,
    amount: feeLabel(feeKobo),
    detail,
  }));
  return choices.length <= MOST_ROWS ? (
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
