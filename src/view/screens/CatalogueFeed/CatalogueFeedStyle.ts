import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  address: {
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
