import { colors, radii, shadows, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    overflow: 'hidden',
  },
  card: {
    borderRadius: radii.sheet,
    overflow: 'hidden',
    boxShadow: shadows.large,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.lg,
    width: '100%',
    maxWidth: 440,
  },
  tile: { width: '25%', alignItems: 'center', gap: space.sm },
  wideTile: { width: '50%' },
  tileFace: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },

  outOfSight: { position: 'absolute', top: 0, right: '100%' },
  poster: { backgroundColor: colors.white },
  posterHead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: '20%',
    backgroundColor: colors.wash,
  },
  posterName: { flexShrink: 1 },
  posterBody: { flex: 1, justifyContent: 'center', paddingBottom: '3%' },
  posterCode: { alignSelf: 'center' },
  posterFoot: { backgroundColor: colors.deepPink },
});
