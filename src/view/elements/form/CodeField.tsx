import { colors, radii, space } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../Text';
import { FieldFrame, type Bound } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

const PLACES = [0, 1, 2, 3, 4, 5];

interface CodeFieldProps {
  onDark?: boolean;
  onComplete?(): unknown;
}

/** Six boxes under one unseen input, so that pasting and autofill work. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onDark,
  onComplete,
}: Bound<Values, Output> & CodeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const code: string = field.value;
  const wrong = onDark ? fieldStyles.wrongOnDark : fieldStyles.wrong;

  function onChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a full code starts a new one.
    const startsAgain =
      code.length === PLACES.length &&
      digits.length > code.length &&
      digits.startsWith(code);
    const next = digits
      .slice(startsAgain ? code.length : 0)
      .slice(0, PLACES.length);
    field.onChange(next);
    if (next.length === PLACES.length && next !== code) {
      onComplete?.();
    }
  }

  return (
    <FieldFrame onDark={onDark} problem={fieldState.error?.message}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map(place => (
            <View
              key={place}
              style={[
                styles.box,
                onDark && styles.dark,
                place < code.length && styles.filled,
                focused && place === code.length && fieldStyles.focused,
                fieldState.invalid && wrong,
              ]}
            >
              <Text
                variant="total"
                typed
                color={onDark ? 'white' : 'ink'}
                maxFontSizeMultiplier={1.4}
              >
                {code[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label="6-digit code"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.grey,
    backgroundColor: colors.inset,
  },
  dark: { backgroundColor: colors.nightPanel },
  filled: { borderColor: colors.pink, backgroundColor: colors.pinkGlass },
  // iOS gives no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
});
