import {
  colors,
  fellThrough,
  formatDateAndTime,
  radii,
  shadows,
  space,
  tones,
  type IconName,
  type SharedOrder,
  type Tone,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLines } from '../../../shared/utils/describeLines';
import { layout } from '../../assets/styles/layout';
import { Icon } from '../Icon';
import { useLargeText } from '../largeText';
import { Thumbnail } from '../Photo';
import { Bone } from '../Skeleton';
import { Amount, Text } from '../Text';
import { Touchable } from '../Touchable';
import { ProtectedMark, StatusPill } from './StatusPill';

/** From here a long status goes under the total on a narrow phone. */
const LARGE_TOTAL_KOBO = 1_000_000_00;

/** The one thing to know next about an order, such as when it is due. */
export interface OrderHint {
  icon: IconName;
  label: string;
  /** Given only when it needs attention. */
  tone?: Tone;
}

interface OrderSlipProps {
  order: Pick<
    SharedOrder,
    'ref' | 'status' | 'fulfilment' | 'totalKobo' | 'createdAt'
  > &
    Partial<Pick<SharedOrder, 'lines' | 'protected' | 'refundUnderWay'>>;
  /** The other side: the buyer's name, or the store's. */
  name: string;
  hint?: OrderHint;
  onPress(): void;
}

function HintStrip({ icon, label, tone }: OrderHint): ReactElement {
  const look = tone && tones[tone];
  return (
    <View style={[styles.strip, styles.hint, { backgroundColor: look?.fill }]}>
      <Icon name={icon} size={16} color={look?.icon ?? colors.grey} />
      <Text
        variant="support"
        weight="Medium"
        style={[layout.fill, look && { color: look.text }]}
      >
        {label}
      </Text>
    </View>
  );
}

export function OrderSlip({
  order,
  name,
  hint,
  onPress,
}: OrderSlipProps): ReactElement {
  const { lines } = order;
  const isLarge = order.totalKobo >= LARGE_TOTAL_KOBO;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={[styles.strip, layout.facing, styles.head]}>
        <Text variant="caption" weight="Bold" color="ink" typed>
          {order.ref}
        </Text>
        <Text variant="caption">{formatDateAndTime(order.createdAt)}</Text>
      </View>
      <View style={styles.body}>
        <View style={layout.row}>
          <Thumbnail
            size={44}
            uri={lines?.find(line => line.photoUrl)?.photoUrl}
            icon={order.fulfilment === 'service' ? 'calendar' : 'bag'}
          />
          <View style={layout.fill}>
            <Text variant="cardTitle" typed numberOfLines={1}>
              {name}
            </Text>
            {lines && (
              <Text variant="support" typed numberOfLines={2}>
                {describeLines(lines)}
              </Text>
            )}
          </View>
        </View>
        <View style={layout.wrap}>
          <View
            style={[
              styles.worth,
              isLarge && styles.largeWorth,
              useLargeText() && layout.wholeLine,
            ]}
          >
            <Amount
              kobo={order.totalKobo}
              variant="cardTitle"
              color="deepPink"
            />
            {order.protected && !fellThrough(order) && <ProtectedMark />}
          </View>
          <StatusPill order={order} />
        </View>
      </View>
      {hint && <HintStrip {...hint} />}
    </Touchable>
  );
}

/** The skeleton of a list of order cards. */
export function OrderBones(): ReactElement[] {
  return [1, 2, 3].map(row => (
    <View key={row} style={styles.card}>
      <View style={[styles.strip, styles.head]}>
        <Bone width="35%" />
      </View>
      <View style={styles.body}>
        <View style={layout.row}>
          <Bone width={44} height={44} />
          <View style={[layout.fill, layout.stack]}>
            <Bone width="50%" />
            <Bone width="80%" />
          </View>
        </View>
        <Bone width={110} height={24} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.white,
    borderRadius: radii.section,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.small,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderColor: colors.line,
  },
  head: { backgroundColor: colors.inset, borderBottomWidth: 1 },
  hint: { borderTopWidth: 1 },
  worth: { ...layout.wrap, flex: 1, rowGap: 0 },
  largeWorth: { minWidth: 128 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: 10 },
});
