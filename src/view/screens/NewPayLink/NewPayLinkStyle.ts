import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  ready: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  address: {
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.wash,
  },
});
