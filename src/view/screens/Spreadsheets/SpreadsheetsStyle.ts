import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { layout } from '../../elements';

export const styles = StyleSheet.create({
  example: {
    overflow: 'hidden',
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.line,
  },
  exampleRow: { paddingHorizontal: space.md, paddingVertical: 6 },
  exampleHead: { backgroundColor: colors.wash },
  firstCell: { flex: 2 },

  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  bar: { height: 8, backgroundColor: colors.pink },

  tally: {
    ...layout.half,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  sample: { flexWrap: 'wrap', rowGap: space.xs },
  problem: { flexWrap: 'wrap', rowGap: 0, alignItems: 'flex-start' },
  rowNumber: { minWidth: 56 },
});
