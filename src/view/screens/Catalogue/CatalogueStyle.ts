import { colors, radii, space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { layout } from '../../elements';

export const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -space.lg, marginBottom: -space.xs },
  chips: { paddingHorizontal: space.lg },

  card: { padding: 0, gap: 0 },
  top: { flexDirection: 'row', flexWrap: 'wrap' },
  summary: { flex: 1, padding: space.md },
  words: { flex: 1, gap: space.xs, alignItems: 'flex-start' },
  priceLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  price: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  stub: {
    minWidth: 64,
    paddingHorizontal: space.xs,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.md,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  wideStub: {
    ...layout.row,
    ...layout.wholeLine,
    justifyContent: 'center',
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  stubDisc: {
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  foot: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    rowGap: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  retry: {
    justifyContent: 'center',
    marginVertical: -space.sm,
    paddingVertical: space.sm,
    maxWidth: '100%',
  },
  wide: { width: '100%' },

  previewRow: {
    flexWrap: 'wrap',
    rowGap: 0,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  prices: { alignItems: 'flex-end', marginLeft: 'auto' },
});
