import {
  MAX_LINE_QTY,
  formatNaira,
  lineIcons,
  totalOf,
  type OrderLine,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Amount,
  Card,
  IconButton,
  Stepper,
  Text,
  Thumbnail,
  Touchable,
  layout,
} from '../../elements';
import { LineProblem } from '../../elements/buyer';
import { styles } from './ShopCartStyle';

interface CartRowProps {
  line: OrderLine;
  problem: string | undefined;
  onOpen(): void;
  onChange(qty: number): void;
}

export function CartRow({
  line,
  problem,
  onOpen,
  onChange,
}: CartRowProps): ReactElement {
  const { nameSnapshot: name, note, qty } = line;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Touchable
          onPress={onOpen}
          style={[layout.row, layout.fill, styles.top]}
        >
          <Thumbnail
            uri={line.photoUrl}
            size={64}
            icon={lineIcons[line.kind]}
          />
          <View style={layout.fill}>
            <Text weight="Medium" typed>
              {name}
            </Text>
            {qty > 1 && (
              <Text variant="support" typed>
                {formatNaira(line.unitKobo)} each
              </Text>
            )}
            {note ? (
              <Text variant="support" typed>
                {note}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          kind="soft"
          icon="trash"
          label={`Remove ${name}`}
          onPress={() => onChange(0)}
          style={styles.remove}
        />
      </View>
      <LineProblem problem={problem} />
      <View style={[layout.facing, styles.foot]}>
        <View style={styles.price}>
          <Amount kobo={totalOf([line])} color="deepPink" />
        </View>
        <Stepper
          label={name}
          value={qty}
          min={1}
          max={problem ? qty : MAX_LINE_QTY}
          onChange={onChange}
        />
      </View>
    </Card>
  );
}
