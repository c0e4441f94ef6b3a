import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  sales: { alignSelf: 'stretch', gap: 2, paddingBottom: space.xs },
  largeFigure: { fontSize: 38, lineHeight: 48, letterSpacing: -1 },
  balances: { alignSelf: 'stretch' },

  shortcuts: { flexDirection: 'row', gap: space.sm },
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
  orderLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },

  progress: { gap: space.sm, padding: space.lg },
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
