import { colors, radii, space } from '@rumfa/contract';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { fieldStyles } from './form/fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextScaleLimit } from './largeText';

interface SearchFieldProps {
  /** Both the placeholder and the spoken name. */
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && fieldStyles.focused]}>
      <Icon name="search" size={18} color={colors.grey} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.grey}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        maxFontSizeMultiplier={useContext(TextScaleLimit)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          kind="soft"
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** A white band under the header, for a search field and chips. */
export function FilterBand({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.band}>
      <View style={[layout.column, styles.filters]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.disabled,
    backgroundColor: colors.inset,
  },
  input: { minHeight: 44, paddingHorizontal: space.sm },
  band: {
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  filters: { paddingHorizontal: space.lg, paddingVertical: 10, gap: space.xs },
});
