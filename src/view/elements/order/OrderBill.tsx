import {
  colors,
  formatNaira,
  lineIcons,
  radii,
  space,
  type OrderLine,
  type SharedOrder,
} from '@rumfa/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { Divider, SectionPanel } from '../Card';
import { Thumbnail } from '../Photo';
import { Amount, Text } from '../Text';

export function OrderLineRow({ line }: { line: OrderLine }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={layout.row}>
        <Thumbnail uri={line.photoUrl} size={44} icon={lineIcons[line.kind]} />
        <View style={layout.fill}>
          <Text typed weight="Medium">
            {line.nameSnapshot}
          </Text>
          <View style={layout.facing}>
            {line.kind !== 'delivery' && (
              <Text typed variant="support">
                {line.qty} × {formatNaira(line.unitKobo)}
              </Text>
            )}
            <Amount kobo={line.qty * line.unitKobo} style={styles.sum} />
          </View>
        </View>
      </View>
      {line.note ? (
        <View style={styles.note}>
          <Text variant="label">Note</Text>
          <Text typed selectable variant="support" color="ink">
            {line.note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** The closing figure of a bill. */
export function TotalRow({
  label,
  kobo,
}: {
  label: string;
  kobo: number;
}): ReactElement {
  return (
    <View accessible style={layout.facing}>
      <Text variant="cardTitle">{label}</Text>
      <Amount
        kobo={kobo}
        variant="header"
        color="deepPink"
        style={styles.sum}
      />
    </View>
  );
}

interface OrderBillProps {
  order: Pick<SharedOrder, 'lines' | 'totalKobo'>;
  /** Replaces the plain total under the lines. */
  children?: ReactNode;
}

export function OrderBill({ order, children }: OrderBillProps): ReactElement {
  return (
    <SectionPanel title="Items">
      {order.lines.map((line, position) => (
        <Fragment key={position}>
          <OrderLineRow line={line} />
          <Divider />
        </Fragment>
      ))}
      {children ?? <TotalRow label="Total" kobo={order.totalKobo} />}
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  sum: { marginLeft: 'auto' },
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.inset,
  },
});
