import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 57,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    alignContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  assistantStrip: { backgroundColor: colors.indigoFill, gap: space.md },
  // Yoga would squeeze a lone child that can also shrink, and never wrap the row.
  stripWords: { flexGrow: 1, maxWidth: '100%' },
  tool: { flexGrow: 1, borderRadius: radii.pill, backgroundColor: colors.wash },
});
