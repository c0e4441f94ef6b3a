import { formatNaira, nameWithOption } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { selectItem } from '../../../shared/catalogue';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  Card,
  IconButton,
  layout,
  MoneyField,
  Notice,
  NumberField,
  SegmentedField,
  Text,
  TextField,
  Thumbnail,
} from '../../elements';
import { itemTypes } from '../ItemEdit/itemTypes';
import type { DraftForm } from './draft';
import { LineNote } from './LineNote';

interface LineCardProps {
  form: DraftForm;
  position: number;
  /** Missing on a custom line. */
  itemId?: string | null;
  optionId?: string | null;
  onRemove(): void;
}

export function LineCard({
  form: { control, formState },
  position,
  itemId,
  optionId,
  onRemove,
}: LineCardProps): ReactElement {
  const line = `lines.${position}` as const;
  const qty = useWatch({ control, name: `${line}.qty` });
  const item = useAppSelector(state =>
    itemId ? selectItem(state, itemId) : undefined,
  );
  const option = item?.options.find(({ id }) => id === optionId);
  const listed = option ?? item;
  const unnamed = itemId ? 'Deleted item' : 'Custom line';
  const name = item ? nameWithOption(item.name, option?.name ?? null) : unnamed;
  const stock = listed?.stock ?? Infinity;
  const errors = formState.errors.lines?.[position];
  const problem = (errors?.itemId ?? errors?.optionId)?.message;

  return (
    <View role="group" aria-label={name}>
      <Card>
        <View style={layout.row}>
          <Thumbnail
            uri={item?.photos[0]}
            size={44}
            icon={itemId ? 'bag' : 'tag'}
          />
          <View style={layout.fill}>
            <Text typed weight="Bold">
              {name}
            </Text>
            {listed && (
              <Text typed variant="caption">
                Listed at {formatNaira(listed.priceKobo)}
              </Text>
            )}
          </View>
          <IconButton
            kind="soft"
            icon="close"
            label={`Remove ${name}`}
            onPress={onRemove}
          />
        </View>
        {!itemId && (
          <>
            <TextField
              control={control}
              name={`${line}.name`}
              label="What it is for"
              placeholder="Alterations"
            />
            <SegmentedField
              control={control}
              name={`${line}.type`}
              label="Type"
              options={itemTypes}
            />
          </>
        )}
        <View style={layout.priceAndCount}>
          <View style={layout.price}>
            <MoneyField
              control={control}
              name={`${line}.unitKobo`}
              label="Price for one"
              selectTextOnFocus
            />
          </View>
          <View style={layout.count}>
            <NumberField
              control={control}
              name={`${line}.qty`}
              label="Quantity"
              selectTextOnFocus
            />
          </View>
        </View>
        <LineNote
          control={control}
          position={position}
          expected={Boolean(item?.daysToMake)}
        />
        {problem !== undefined && <Notice tone="bad" detail={problem} />}
        {qty > stock && (
          <Notice
            tone="waiting"
            icon="box"
            detail={`You have ${stock} in stock. The buyer cannot pay until you add more.`}
          />
        )}
      </Card>
    </View>
  );
}
