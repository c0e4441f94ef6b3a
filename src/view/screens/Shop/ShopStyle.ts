import {
  MIN_TOUCH_TARGET,
  colors,
  radii,
  shadows,
  space,
  textSizes,
} from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { fontFamily } from '../../assets/styles/typography';

/** Keeps the last row of cards clear of the floating cart bar. */
export const CART_BAR_ROOM = 88;

export const styles = StyleSheet.create({
  list: { maxWidth: '100%', paddingHorizontal: 0, paddingTop: 0 },
  gutter: { ...layout.column, paddingHorizontal: space.lg, gap: space.md },
  identity: { alignSelf: 'stretch' },
  trust: {
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.faintGlass,
  },

  cells: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  picture: { aspectRatio: 1 / 0.92 },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.veil },
  warning: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
  },
  photoCount: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.ink,
  },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: 10,
  },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  action: { paddingHorizontal: 10, paddingBottom: 10 },

  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.lg,
    pointerEvents: 'box-none',
  },
  cartBar: {
    minHeight: 56,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.large,
  },
  units: {
    minWidth: 28,
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.deepPink,
  },

  gallery: {
    overflow: 'hidden',
    aspectRatio: 8 / 7,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
  currentDot: { width: 20, backgroundColor: colors.pink },
  quantity: {
    width: 72,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamily('Bold', true),
    fontSize: textSizes.cardTitle,
    color: colors.ink,
  },
});
