import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  sales: {
    alignSelf: 'stretch',
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: radii.section,
    overflow: 'hidden',
    backgroundColor: colors.faintGlass,
  },
  disc: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.faintGlass,
  },
  largeFigure: { fontSize: 38, letterSpacing: -1 },
  balances: { alignSelf: 'stretch' },

  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
  mainShortcut: {
    backgroundColor: colors.deepPink,
    borderColor: colors.deepPink,
  },

  order: { paddingHorizontal: space.lg, paddingVertical: 14, gap: 14 },
  orderLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },

  steps: { padding: 0, gap: 0 },
  progress: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
  track: { flexDirection: 'row', gap: space.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  stepDone: { backgroundColor: colors.pink },

  week: { flexDirection: 'row', gap: space.sm },
  weekday: { flex: 1, gap: 6 },
  barRoom: { height: 56, justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 6, backgroundColor: colors.lightPink },
  newestBar: { backgroundColor: colors.deepPink },
  emptyBar: { backgroundColor: colors.line },
});
