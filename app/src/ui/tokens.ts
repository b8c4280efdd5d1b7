export const lightColors = {
  background: '#F6F2E9',
  surface: '#FFFDF8',
  /** The fill of cards and groups. It differs from `surface` in a pane whose background is `surface`. */
  card: '#FFFDF8',
  sunken: '#EEE9DD',
  text: '#19251F',
  textMuted: '#5B635B',
  primary: '#173D31',
  onPrimary: '#FAF6EC',
  primarySoft: '#E1E8DD',
  accent: '#805F1E',
  accentSoft: '#F2E8D0',
  /** For decorative dividers only: it is too faint to outline a control. */
  hairline: '#E0D9CA',
  control: '#7D8177',
  positive: '#236847',
  negative: '#A03A2B',
  negativeSoft: '#F6E3DB',
  warning: '#8A5200',
  scrim: '#10171480',
  business: '#264975',
  family: '#A24B2F',
  health: '#3F907C',
  emotional: '#8D77C4',
  relationships: '#6F273C',
  energy: '#AB7C14',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#101714',
  surface: '#19231E',
  card: '#19231E',
  sunken: '#232F29',
  text: '#F0EBDF',
  textMuted: '#A4AEA4',
  primary: '#A9CDB9',
  onPrimary: '#101714',
  primarySoft: '#244035',
  accent: '#D2B06A',
  accentSoft: '#332D1C',
  hairline: '#2C3932',
  control: '#7D8C82',
  positive: '#86CBA2',
  negative: '#F09C8B',
  negativeSoft: '#38221D',
  warning: '#EDB765',
  scrim: '#000000A6',
  business: '#5E8FCB',
  family: '#D97E58',
  health: '#77C1AA',
  emotional: '#C3C1F8',
  relationships: '#AD6385',
  energy: '#EEC96F',
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { checkbox: 6, control: 12, group: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  compactControl: 36,
  tabBar: 56,
  sidebar: 236,
  listPane: 332,
  dialog: 480,
  /** The window width from which the sidebar replaces the tabs. */
  laptopBreakpoint: 1024,
} as const;

export const contentWidths = { narrow: 420, readable: 696, wide: 1028, full: undefined } as const;

export const iconSizes = { xs: 12, sm: 14, md: 18, lg: 22, xl: 28 } as const;

export const fontFamilies = {
  serif: 'Newsreader_400Regular',
  serifMedium: 'Newsreader_500Medium',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  timer: { fontFamily: fontFamilies.serif, fontSize: 84, lineHeight: 84 },
  hero: { fontFamily: fontFamilies.serif, fontSize: 44, lineHeight: 48, letterSpacing: -0.6 },
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.serifMedium, fontSize: 20, lineHeight: 24 },
  /** For members' writing that is read at length. */
  prose: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

/** A title with more characters than this is set smaller. */
export const LONG_TITLE_LENGTH = 40;

/** Mobile Safari zooms in on a focused input whose font is smaller than 16. */
export const inputTypography = { fontFamily: fontFamilies.regular, fontSize: 16 } as const;
