import {
  darkColors,
  lightColors,
  MIN_TOUCH_TARGET,
  OUTLINE_WIDTH,
  radii,
  textVariants,
} from '@levare/shared/theme'
import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

const ROOT_FONT_SIZE_PX = 16

function formatRem(pixels: number) {
  return `${pixels / ROOT_FONT_SIZE_PX}rem`
}

function mapTokens<Token, Result>(
  tokens: Record<string, Token>,
  createEntry: (name: string, token: Token) => [string, Result],
) {
  return Object.fromEntries(Object.entries(tokens).map(([name, token]) => createEntry(name, token)))
}

function createColorVariables(colors: Record<string, string>) {
  return mapTokens(colors, (name, color) => [`--color-${name}`, color])
}

const textUtilities = mapTokens(textVariants, (name, variant) => [
  `.type-${name}`,
  {
    fontFamily: `'${variant.fontFamily}', system-ui`,
    fontSize: formatRem(variant.fontSize),
    lineHeight: formatRem(variant.lineHeight),
    letterSpacing: 'letterSpacing' in variant ? formatRem(variant.letterSpacing) : 'normal',
    textTransform: 'textTransform' in variant ? variant.textTransform : 'none',
  },
])

/** Exposes the shared tokens under their own names: `bg-surface`, `rounded-list`, `type-title`. */
export default {
  theme: {
    colors: mapTokens(lightColors, (name) => [name, `var(--color-${name})`]),
    borderRadius: mapTokens(radii, (name, radius) => [name, `${radius}px`]),
    extend: {
      borderWidth: { DEFAULT: `${OUTLINE_WIDTH}px` },
      spacing: { target: formatRem(MIN_TOUCH_TARGET) },
    },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': createColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkColors) },
      })
      api.addUtilities(textUtilities)
    }),
  ],
} satisfies Config
