import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from '../Text';

/** Ties a field to its place in a react-hook-form form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  problem?: string;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldFrame({
  label,
  typedLabel,
  hint,
  problem,
  onDark,
  style,
  children,
}: FieldFrameProps & {
  typedLabel?: boolean;
  children: ReactNode;
}): ReactElement {
  const quiet = onDark ? 'muted' : 'grey';
  useEffect(() => {
    // iOS has no live regions.
    if (problem && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(problem);
    }
  }, [problem]);
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <Text variant="label" typed={typedLabel} color={quiet}>
          {label}
        </Text>
      )}
      {children}
      {problem !== undefined && (
        <Text
          variant="caption"
          typed
          color={onDark ? 'redOnDark' : 'red'}
          role="alert"
          accessibilityLiveRegion="polite"
        >
          {problem}
        </Text>
      )}
      {problem === undefined && hint !== undefined && (
        <Text variant="caption" typed color={quiet}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
