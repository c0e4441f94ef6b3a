import { useNavigation } from '@react-navigation/native';
import {
  cartLineSchema,
  qtySchema,
  shopWords,
  type ShopItem,
} from '@rumfa/contract';
import { useEffect, useRef } from 'react';
import { z } from 'zod';
import {
  addedTo,
  buyNowChosen,
  lineOf,
  lineSet,
  obstacleToAdding,
  useCartLines,
  type Choice,
} from '../../../shared/buyer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { useSchemaForm, type SchemaForm } from '../../elements';

const choiceSchema: z.ZodType<Choice, Choice> = z.object({
  optionId: z.string().nullable(),
  qty: qtySchema,
  note: cartLineSchema.shape.note.unwrap(),
});

const UNCHOSEN: Choice = { optionId: null, qty: 1, note: null };

export type ChoiceForm = SchemaForm<Choice, Choice>;
type Goal = 'cart' | 'buyNow';

export interface ChoosingOptions {
  item: ShopItem;
  /** What was chosen and typed for each item, so that closing its sheet loses nothing. */
  drafts: Map<string, Choice>;
  onClose(): void;
}

export function useChoosing(
  handle: string,
  { item, drafts, onClose }: ChoosingOptions,
): { form: ChoiceForm; submit(goal: Goal): Promise<void> } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cart = useCartLines(handle);
  const goal = useRef<Goal>('cart');

  const form: ChoiceForm = useSchemaForm(
    choiceSchema,
    drafts.get(item.id) ?? UNCHOSEN,
    choice => {
      const line = lineOf(item, choice);
      const buyNow = goal.current === 'buyNow';
      const obstacle = obstacleToAdding(buyNow ? [] : cart, item, line);
      if (item.options.length > 0 && !line.optionId) {
        form.setError('optionId', { message: shopWords.chooseOption });
      } else if (obstacle) {
        form.setError('qty', { message: obstacle });
      } else if (buyNow) {
        dispatch(buyNowChosen({ handle, lines: [line] }));
        onClose();
        navigation.navigate('Checkout', { handle, buyNow });
      } else {
        dispatch(lineSet({ handle, line: addedTo(cart, line) }));
        form.reset(UNCHOSEN);
        onClose();
      }
    },
  );

  const { getValues } = form;
  useEffect(
    () => () => {
      drafts.set(item.id, { ...UNCHOSEN, ...getValues() });
    },
    [drafts, getValues, item.id],
  );

  return {
    form,
    submit(chosen) {
      goal.current = chosen;
      return form.submit();
    },
  };
}
