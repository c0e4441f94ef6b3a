import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { gap: 14 },
});
