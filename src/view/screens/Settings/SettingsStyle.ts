import { colors, radii } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  ring: {
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.lightPink,
  },
});
