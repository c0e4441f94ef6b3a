import { useNavigation } from '@react-navigation/native';
import {
  formatNaira,
  itemTags,
  priceLabel,
  protectionNote,
  whyUnavailable,
  type Shop,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  FieldFrame,
  Notice,
  Pill,
  Sheet,
  Text,
  layout,
} from '../../elements';
import { OptionField, QuantityAndNote } from './ChoiceFields';
import { Gallery } from './Gallery';
import { useChoosing, type ChoosingOptions } from './useChoosing';

export interface ProductSheetProps extends ChoosingOptions {
  shop: Shop;
}

export function ProductSheet({
  shop,
  ...choosing
}: ProductSheetProps): ReactElement {
  const { item, onClose } = choosing;
  const { handle } = shop;
  const navigation = useNavigation();
  const { form, submit } = useChoosing(handle, choosing);
  const optionId = form.watch('optionId');
  const option = item.options.find(({ id }) => id === optionId);
  const asChosen = { ...item, stock: (option ?? item).stock };
  const refusal = whyUnavailable(shop, item);
  // The field at fault may be scrolled out of sight.
  const { errors } = form.formState;
  const problem = errors.optionId
    ? `Choose the ${(item.optionLabel ?? 'option').toLowerCase()} first`
    : (errors.qty ?? errors.note)?.message;

  const actions = (
    <>
      {problem !== undefined && (
        <Text variant="caption" color="red" centered typed>
          {problem}
        </Text>
      )}
      <View style={layout.pair}>
        <Button
          kind="outline"
          label="Add to cart"
          onPress={() => submit('cart')}
          style={layout.half}
        />
        <Button
          label="Buy now"
          onPress={() => submit('buyNow')}
          style={layout.half}
        />
      </View>
    </>
  );

  return (
    <Sheet
      typedTitle
      visible
      title={item.name}
      onClose={onClose}
      footer={
        refusal ? (
          <Button disabled label={refusal} onPress={onClose} />
        ) : (
          actions
        )
      }
    >
      {item.photos.length > 0 && <Gallery item={item} />}
      <Text
        variant="total"
        color="deepPink"
        accessibilityLiveRegion="polite"
        typed
      >
        {option ? formatNaira(option.priceKobo) : priceLabel(item)}
      </Text>
      <View style={layout.wrap}>
        {itemTags(asChosen).map(tag => (
          <Pill key={tag.label} {...tag} />
        ))}
      </View>
      {item.options.length > 0 && (
        <OptionField item={item} control={form.control} />
      )}
      {!refusal && <QuantityAndNote item={asChosen} control={form.control} />}
      {item.description !== '' && (
        <FieldFrame label="Description">
          <Text selectable typed>
            {item.description}
          </Text>
        </FieldFrame>
      )}
      <Notice {...protectionNote(item.protectDefault)} />
      <Button
        kind="plain"
        icon="chat"
        label="Ask about this item"
        onPress={() =>
          navigation.navigate('BuyerChat', { handle, itemId: item.id })
        }
      />
    </Sheet>
  );
}
