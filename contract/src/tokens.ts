export const colors = {
  pink: '#E91E63',
  deepPink: '#C2185B',
  lightPink: '#FF6B9D',
  tint: '#FCE4EC',
  wash: '#FFF1F6',

  page: '#F6F7FB',
  white: '#FFFFFF',
  inset: '#F7F8FA',
  line: '#E8EAEC',
  disabled: '#D5D7DA',
  scrim: 'rgba(20, 20, 31, 0.45)',
  veil: 'rgba(255, 255, 255, 0.8)',

  slate: '#2A2C40',
  navy: '#1A1B2E',
  night: '#0F0E1A',
  nightPanel: '#1A1830',
  nightEdge: '#2E2B50',
  muted: '#9B99B8',
  glass: 'rgba(255, 255, 255, 0.12)',
  faintGlass: 'rgba(255, 255, 255, 0.07)',
  pinkGlass: 'rgba(255, 107, 157, 0.16)',

  ink: '#1F2230',
  grey: '#6B7280',

  green: '#008A00',
  greenFill: '#E7F6EC',
  greenOnDark: '#43D98C',
  red: '#DC2626',
  redFill: '#FDECEC',
  redOnDark: '#FF5C7D',
  amber: '#B45309',
  amberFill: '#FEF3E2',
  indigo: '#4B44CC',
  indigoFill: '#EDE9FE',
  yellow: '#FCCE03',
  whatsApp: '#25D366',
} as const;

export const backdropStops = ['#4F3076', '#841B60', '#D31958'] as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;

export const radii = {
  tag: 8,
  control: 12,
  card: 16,
  section: 20,
  sheet: 24,
  hero: 28,
  pill: 999,
} as const;

export const shadows = {
  small: '0 1px 3px rgba(16, 24, 40, 0.05)',
  card: '0 2px 8px rgba(16, 24, 40, 0.07)',
  large: '0 8px 16px rgba(16, 24, 40, 0.14)',
} as const;

export const textSizes = {
  label: 11,
  caption: 12,
  support: 13,
  body: 14,
  cardTitle: 15,
  header: 18,
  total: 22,
  display: 26,
  figure: 30,
} as const;

export const MIN_TOUCH_TARGET = 44;

export const toneNames = [
  'neutral',
  'waiting',
  'info',
  'accent',
  'good',
  'bad',
  'alarm',
] as const;
export type Tone = (typeof toneNames)[number];

/** Colours of pills and notices. Each text and fill pair passes WCAG AA. */
export const tones: Record<Tone, { fill: string; text: string; icon: string }> =
  {
    neutral: { fill: colors.line, text: colors.ink, icon: colors.grey },
    waiting: { fill: colors.amberFill, text: colors.amber, icon: colors.amber },
    info: { fill: colors.indigoFill, text: colors.indigo, icon: colors.indigo },
    accent: { fill: colors.tint, text: colors.deepPink, icon: colors.deepPink },
    good: { fill: colors.greenFill, text: colors.ink, icon: colors.green },
    bad: { fill: colors.redFill, text: colors.ink, icon: colors.red },
    alarm: { fill: colors.red, text: colors.white, icon: colors.white },
  };
