import { colors, space, type IconName } from '@rumfa/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../Icon';
import { MOST_TEXT_SCALE, useLargeText } from '../largeText';
import { Text } from '../Text';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

export interface InputProps
  extends FieldFrameProps,
    Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  /** Goes in a ruled cell before the text, as `icon` does. */
  prefix?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

/** A whole phone number or price must show beside its prefix. */
const PREFIXED_SCALE = 1.5;

/** A labelled text box outside any form. */
export function Input({
  label,
  hint,
  problem,
  onDark,
  style,
  prefix,
  icon,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const large = useLargeText();
  const quiet = onDark ? colors.muted : colors.grey;
  const wrong = onDark ? fieldStyles.wrongOnDark : fieldStyles.wrong;
  return (
    <FieldFrame {...{ label, hint, problem, onDark, style }}>
      <View
        style={[
          fieldStyles.box,
          onDark && fieldStyles.boxOnDark,
          focused && fieldStyles.focused,
          problem !== undefined && wrong,
        ]}
      >
        {(prefix !== undefined || (icon && !large)) && (
          <View style={[styles.cell, onDark && styles.cellOnDark]}>
            {icon ? (
              <Icon name={icon} size={18} color={quiet} />
            ) : (
              <Text
                typed
                weight="Medium"
                color={onDark ? 'white' : 'ink'}
                maxFontSizeMultiplier={PREFIXED_SCALE}
              >
                {prefix}
              </Text>
            )}
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={problem ?? hint}
          placeholderTextColor={quiet}
          cursorColor={colors.pink}
          maxFontSizeMultiplier={prefix ? PREFIXED_SCALE : MOST_TEXT_SCALE}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            onDark && fieldStyles.inputOnDark,
            input.multiline && styles.area,
          ]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minWidth: 44,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.disabled,
  },
  cellOnDark: { borderColor: colors.nightEdge },
  area: {
    minHeight: 110,
    lineHeight: 20,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
