import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { CHART_HEIGHT } from './RevenueLine';

export const styles = StyleSheet.create({
  list: { gap: space.sm },

  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  compared: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },

  chart: { flexDirection: 'row', gap: space.sm },
  amountAxis: {
    height: CHART_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },

  rank: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  firstRank: { backgroundColor: colors.deepPink },
  note: { marginHorizontal: space.xs },
  stockLabel: { marginTop: space.sm, marginLeft: space.xs },
  stockCard: { padding: 0 },
});
