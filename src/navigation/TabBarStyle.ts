import { colors, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { TAB_BAR_OVERLAP } from '../view/elements';

export const styles = StyleSheet.create({
  bar: {
    marginTop: -TAB_BAR_OVERLAP,
    borderTopLeftRadius: TAB_BAR_OVERLAP,
    borderTopRightRadius: TAB_BAR_OVERLAP,
    backgroundColor: colors.navy,
  },
  hairline: {
    height: 1,
    marginHorizontal: space.xxl,
    backgroundColor: colors.pinkGlass,
  },
  items: { flexDirection: 'row', paddingTop: 6, paddingHorizontal: space.sm },
  item: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: 14,
  },
  active: { backgroundColor: colors.pinkGlass },
  badge: {
    position: 'absolute',
    top: 1,
    left: '54%',
    borderWidth: 1.5,
    borderColor: colors.navy,
  },
});
