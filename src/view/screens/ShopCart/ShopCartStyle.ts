import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  remove: { marginTop: -space.xs, marginRight: -space.xs },
  foot: { rowGap: space.sm },
  price: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
