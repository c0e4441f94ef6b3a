import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  underRow: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
