import {
  MAX_LINE_QTY,
  formatNaira,
  hasPriceRange,
  shopWords,
  stockWarning,
  whyUnavailable,
  type ShopItem,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Choices } from '../../parts/Choices';
import { FieldNote, FormErrors, TextArea } from '../../parts/Field';
import { Icon } from '../../parts/Icon';
import { pricedChoice } from '../pricedChoice';
import { shopPath, type Visit } from '../visit';

export interface ItemFormProps {
  visit: Visit;
  item: ShopItem;
  form: Form;
}

function Quantity({ form }: { form: Form }): VNode {
  const refused = 'qty' in form.errors || undefined;
  return (
    <div class="field">
      <div class="spread">
        <label class="label" for="qty">
          Quantity
        </label>
        <div class="stepper">
          <button
            type="button"
            class="scripted"
            data-step="-1"
            aria-label="One less"
          >
            <Icon name="minus" />
          </button>
          <input
            id="qty"
            name="qty"
            type="number"
            inputMode="numeric"
            min={1}
            max={MAX_LINE_QTY}
            value={form.typed.qty ?? 1}
            required
            autofocus={refused}
            aria-invalid={refused}
            aria-describedby="qty-note"
          />
          <button
            type="button"
            class="scripted"
            data-step="1"
            aria-label="One more"
          >
            <Icon name="plus" />
          </button>
        </div>
      </div>
      <FieldNote form={form} name="qty" label="Quantity" />
    </div>
  );
}

export function ItemForm({ visit, item, form }: ItemFormProps): VNode {
  const choices = item.options.map(option => ({
    value: pricedChoice(option.id, option.priceKobo),
    label: option.name,
    amount: hasPriceRange(item) ? formatNaira(option.priceKobo) : undefined,
    detail: stockWarning(option.stock),
    disabled: option.stock === 0,
  }));
  return (
    <form
      id="choose"
      class="card stack"
      method="post"
      action={shopPath(visit, `/i/${item.id}`)}
    >
      <FormErrors form={form} beside={['option', 'qty', 'note']} />
      {choices.length > 0 ? (
        <Choices
          form={form}
          name="option"
          label={item.optionLabel ?? 'Option'}
          look="chips"
          choices={choices}
        />
      ) : (
        <input
          type="hidden"
          name="option"
          value={pricedChoice('', item.priceKobo)}
        />
      )}
      <Quantity form={form} />
      <TextArea
        form={form}
        name="note"
        label="Note for the seller"
        hint={item.daysToMake ? shopWords.measurementsHint : undefined}
        rows={2}
        optional
      />
    </form>
  );
}

export function ItemActions({ visit, item }: ItemFormProps): VNode {
  const refusal = whyUnavailable(visit.shop, item);
  return (
    <div class="action-bar">
      {refusal ? (
        <>
          <button class="button" disabled>
            {refusal}
          </button>
          <a class="button outline" href={shopPath(visit)}>
            Other items
          </a>
        </>
      ) : (
        <>
          <button class="button outline" form="choose">
            Add to cart
          </button>
          <button class="button" form="choose" name="buyNow" value="yes">
            Buy now
          </button>
        </>
      )}
    </div>
  );
}
