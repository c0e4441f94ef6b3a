import { Picker } from '@react-native-picker/picker';
import { colors, space } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import type { PickOneProps } from '../Chips';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

export interface SelectProps
  extends PickOneProps<string>,
    Omit<FieldFrameProps, 'label' | 'onDark'> {
  /** Shown until something is chosen. */
  placeholder?: string;
}

/** The platform's picker in a field. On iOS it is a tall wheel, so it opens in a sheet. */
export function Select({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frame
}: SelectProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const box = [
    fieldStyles.box,
    open && fieldStyles.focused,
    frame.problem !== undefined && fieldStyles.wrong,
  ];
  const choice = {
    'aria-label': frame.label,
    selectedValue: chosen?.value ?? '',
    onValueChange: (picked: string) => picked && onChange(picked),
    children: [
      ...(chosen ? [] : [{ value: '', label: placeholder }]),
      ...options,
    ].map(option => (
      <Picker.Item
        key={option.value}
        value={option.value}
        label={option.label}
      />
    )),
  };

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...frame}>
        <View style={box}>
          <Picker
            {...choice}
            accessibilityLabel={frame.label}
            prompt={frame.label}
            dropdownIconColor={colors.grey}
            onFocus={() => setOpen(true)}
            onBlur={() => setOpen(false)}
            style={[
              fieldStyles.input,
              styles.inline,
              !chosen && styles.unchosen,
            ]}
          />
        </View>
      </FieldFrame>
    );
  }

  const shown = chosen?.label ?? placeholder;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[box, styles.opener]}
      >
        <Text typed color={chosen ? 'ink' : 'grey'} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="down" size={16} color={colors.grey} />
      </Touchable>
      <Sheet
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
        footer={<Button label="Done" onPress={() => setOpen(false)} />}
      >
        <Picker {...choice} itemStyle={styles.wheel} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inline: {
    marginRight: space.sm,
    paddingHorizontal: 10,
    borderWidth: 0,
    backgroundColor: colors.inset,
  },
  unchosen: { color: colors.grey },
  opener: { minHeight: 50, paddingHorizontal: 14 },
  wheel: { color: colors.ink },
});
