import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { layout } from '../../assets/styles/layout';

export const styles = StyleSheet.create({
  // The list is as wide as the screen for the hero's sake, so its rows keep the column.
  list: { maxWidth: '100%' },
  column: { ...layout.column, maxWidth: layout.column.maxWidth - 2 * space.lg },
  hero: {
    marginHorizontal: -space.lg,
    marginTop: -space.lg,
    marginBottom: space.xs,
  },
  historyLabel: { marginTop: space.sm, marginLeft: space.xs },
  orderLink: { justifyContent: 'center' },
  orderLinks: { rowGap: 0, marginVertical: -space.sm },
});
