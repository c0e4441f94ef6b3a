import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  drawer: { width: 290 },
  head: { gap: space.lg, padding: space.lg, paddingTop: space.xxl },
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.glass,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  rule: {
    height: 1,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    backgroundColor: colors.glass,
  },
});
