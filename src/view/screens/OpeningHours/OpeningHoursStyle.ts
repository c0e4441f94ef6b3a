import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  day: { padding: 0, gap: 0 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  time: { flex: 1 },
  copy: { marginTop: -space.sm, marginBottom: space.sm },
});
