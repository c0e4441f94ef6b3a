import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  /** Two things at opposite ends of a line, or one under the other if they do not fit. */
  facing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 2,
  },
  /** Holds two `half`s side by side, or one under the other if their words need it. */
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  /** Takes a line to itself in a row that wraps. Yoga measures it on the row's parent, so the row can have no side padding. */
  wholeLine: { minWidth: '100%' },
  /** A price field beside a count, or above it where the largest price would not fit. */
  priceAndCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.md,
  },
  price: { flex: 2, minWidth: 182 },
  count: { flex: 1, minWidth: 96 },
  stack: { gap: space.md },
  lines: { gap: space.xs },
  /** Keeps content readable on a tablet. */
  column,
  page: { ...column, flexGrow: 1, padding: space.lg, gap: space.md },
});
