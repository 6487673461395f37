/** PostScript names. Each equals its file name in `fonts/`: iOS resolves the former, Android the latter. */
export const fontFamilies = {
  serif: 'SourceSerif4-Bold',
  sans: 'Geist-Regular',
  sansSemiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
} as const

export const textVariants = {
  display: { fontFamily: fontFamilies.serif, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 28 },
  sectionLabel: {
    fontFamily: fontFamilies.serif,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 22 },
  bodyEmphasis: { fontFamily: fontFamilies.sansSemiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fontFamilies.sansSemiBold, fontSize: 15, lineHeight: 20 },
  controlLarge: { fontFamily: fontFamilies.sansSemiBold, fontSize: 18, lineHeight: 24 },
  tag: {
    fontFamily: fontFamilies.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
  tabLabel: {
    fontFamily: fontFamilies.sansSemiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: fontFamilies.mono, fontSize: 17, lineHeight: 20 },
} as const

export type TextVariant = keyof typeof textVariants

/** Limits on the system's text scale, for variants that start large or sit in fixed chrome. */
export const maxTextScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.65,
  controlLarge: 1.5,
  tabLabel: 1,
}

export const DEFAULT_MAX_TEXT_SCALE = 2
