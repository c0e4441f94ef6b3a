import { colors, radii, shadows, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

const TAIL = 4;

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    marginTop: space.sm,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    boxShadow: shadows.small,
  },
  inRun: { marginTop: 3 },
  wide: { width: '78%', maxWidth: 360 },
  whole: { width: '100%', maxWidth: '100%' },
  ours: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL },
  own: { backgroundColor: colors.deepPink },
  other: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.line,
  },
  assistant: { backgroundColor: colors.indigoFill },
  failed: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.red,
  },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  atEnd: { alignSelf: 'flex-end' },
});
