import { space } from '@rumfa/contract';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  editor: { gap: space.md, padding: space.lg, paddingBottom: space.sm },
});
