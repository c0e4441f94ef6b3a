import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  glows: { overflow: 'hidden' },
  glow: { position: 'absolute', borderRadius: radii.pill },
  upperGlow: {
    width: 300,
    height: 300,
    top: -110,
    right: -110,
    opacity: 0.18,
    backgroundColor: colors.pink,
  },
  lowerGlow: {
    width: 220,
    height: 220,
    bottom: -70,
    left: -100,
    opacity: 0.12,
    backgroundColor: colors.lightPink,
  },
  top: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: 28,
  },
  dots: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 6 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.grey,
  },
  currentDot: { width: 22, backgroundColor: colors.lightPink },
  scrolled: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 28,
    paddingBottom: space.section,
  },
  step: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.lg },
  intro: { alignItems: 'center', gap: space.sm, marginBottom: space.md },
  picture: { marginBottom: space.md },
  benefits: {
    gap: space.lg,
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.nightEdge,
    backgroundColor: colors.nightPanel,
  },
});
