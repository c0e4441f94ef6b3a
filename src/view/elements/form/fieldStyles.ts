import { colors, radii, textSizes } from '@rumfa/contract';
import { StyleSheet } from 'react-native';
import { fontFamily } from '../../assets/styles/typography';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.grey,
    backgroundColor: colors.inset,
  },
  boxOnDark: {
    minHeight: 56,
    borderRadius: 14,
    borderWidth: 1.5,
    backgroundColor: colors.nightPanel,
  },
  focused: {
    borderColor: colors.pink,
    boxShadow: `0 0 0 3px ${colors.pinkGlass}`,
  },
  wrong: { borderColor: colors.red },
  wrongOnDark: { borderColor: colors.redOnDark },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 0,
    fontFamily: fontFamily('Regular', true),
    fontSize: textSizes.body,
    color: colors.ink,
  },
  inputOnDark: { color: colors.white, fontSize: textSizes.cardTitle },
});
