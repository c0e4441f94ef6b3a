import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  headline: { gap: space.sm, paddingTop: space.xs },
  status: { alignSelf: 'center' },
  link: {
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.wash,
  },
  receipt: { backgroundColor: colors.white },
});
