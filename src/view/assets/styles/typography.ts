import { colors, textSizes } from '@rumfa/contract';
import type { TextStyle } from 'react-native';

export type Weight = 'Regular' | 'Medium' | 'Bold';

/** DM Sans lacks ₦ and the letters of Yoruba, Igbo and Hausa; Inter has them. */
export function fontFamily(weight: Weight, typed: boolean): string {
  return `${typed ? 'Inter' : 'DMSans'}-${weight}`;
}

interface TextLook {
  weight: Weight;
  style: TextStyle;
  mostScale: number;
}

/** Headings start large, so where body text doubles they gain only this much, much as on Android. */
const HEADING_GAIN = 11;

function look(
  fontSize: number,
  lineHeight: number,
  weight: Weight,
  extra?: TextStyle,
): TextLook {
  return {
    weight,
    mostScale: Math.max(2 * textSizes.body, fontSize + HEADING_GAIN) / fontSize,
    style: { fontSize, lineHeight, color: colors.ink, ...extra },
  };
}

const grey = { color: colors.grey };

export const textLooks = {
  figure: look(textSizes.figure, 38, 'Bold', { letterSpacing: -0.5 }),
  display: look(textSizes.display, 33, 'Bold'),
  total: look(textSizes.total, 28, 'Bold'),
  header: look(textSizes.header, 24, 'Bold'),
  cardTitle: look(textSizes.cardTitle, 21, 'Bold'),
  body: look(textSizes.body, 21, 'Regular'),
  support: look(textSizes.support, 19, 'Regular', grey),
  caption: look(textSizes.caption, 17, 'Regular', grey),
  tiny: look(textSizes.label, 15, 'Medium', grey),
  label: look(textSizes.label, 15, 'Bold', {
    ...grey,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  }),
};

export type TextVariant = keyof typeof textLooks;
