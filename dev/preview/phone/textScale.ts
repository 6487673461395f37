import {
  DEFAULT_MAX_TEXT_SCALE,
  maxTextScales,
  textVariants,
  type TextVariant,
} from '@levare/shared/theme'
import { Dimensions } from 'react-native'

let textScale = 1

// Registered before the app's own listeners, which therefore read the simulated scale.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = textScale
})

function scaleFontRule(rule: CSSRule): string {
  if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.r-')) return ''
  const variantNames = Object.keys(textVariants) as TextVariant[]
  const name = variantNames.find((key) => rule.style.fontSize === `${textVariants[key].fontSize}px`)
  if (!name) return ''

  const { fontSize, lineHeight } = textVariants[name]
  const scale = Math.min(textScale, maxTextScales[name] ?? DEFAULT_MAX_TEXT_SCALE)
  return `${rule.selectorText} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`
}

/** Simulates the phone's text size setting, which a browser does not have. */
export function setTextScale(scale: number): void {
  textScale = scale
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
  const overrides = new CSSStyleSheet()
  overrides.replaceSync(rules.map(scaleFontRule).join(''))
  document.adoptedStyleSheets = [overrides]
  visualViewport?.dispatchEvent(new Event('resize'))
}
