import {
  colors,
  radii,
  space,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { Card, Divider, Section } from './Card';
import { Icon, IconTile } from './Icon';
import { useLargeText } from './largeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function MenuGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  const inset = useLargeText() ? space.lg : 72;
  return (
    <Section label={label}>
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset={inset} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Section>
  );
}

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  left?: ReactNode;
  right?: ReactNode;
  typed?: boolean;
}

function RowContent({
  title,
  detail,
  icon,
  tone,
  left,
  right,
  typed,
}: RowContentProps): ReactElement {
  const large = useLargeText();
  return (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : left}
      <View style={layout.fill}>
        <Text weight="Medium" typed={typed}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" typed={typed}>
            {detail}
          </Text>
        )}
        {large && right}
      </View>
      {!large && right && <View>{right}</View>}
    </>
  );
}

interface MenuEntryProps extends RowContentProps {
  onPress?(): unknown;
  disabled?: boolean;
}

export function MenuEntry({
  onPress,
  disabled,
  ...content
}: MenuEntryProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowContent {...content} />
      <Icon name="forward" size={16} color={colors.grey} />
    </Touchable>
  );
}

export interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

/** The whole row is the switch: the platform's own is smaller than a thumb. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, borderRadius: 18 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  disabled: { opacity: 0.5 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.grey,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.pink },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
