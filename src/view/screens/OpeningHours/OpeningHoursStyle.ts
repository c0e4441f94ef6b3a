import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  day: { padding: 0, gap: 0 },
  times: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  stacked: { flexDirection: 'column' },
  copy: { marginTop: -space.sm, marginBottom: space.sm },
});
