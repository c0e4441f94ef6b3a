import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -space.lg,
    marginTop: -space.lg,
    marginBottom: space.xs,
  },
  historyLabel: { marginTop: space.sm, marginLeft: space.xs },
  orderLink: { justifyContent: 'center' },
  orderLinks: { rowGap: 0, marginVertical: -space.sm },
});
