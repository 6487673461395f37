import { deviceModels } from '@levare/dev/preview/deviceModels'
import { DEFAULT_MAX_TEXT_SCALE, maxTextScales, textVariants } from '@levare/shared/theme'
import type { AppDriver } from './appDriver'

export type Variant = {
  model: keyof typeof deviceModels
  colorScheme: 'light' | 'dark'
  language: 'en' | 'de'
  hasLargeText?: boolean
}

/** Long enough for a layout pass and the sheet's transition. */
const SETTLING_TIME_MS = 550

/** The browser has no system text scale, so this overrides the renderer's font size rules with 200 %. */
function setLargeText(app: AppDriver, hasLargeText: boolean) {
  const declarationsBySize = Object.fromEntries(
    Object.entries(textVariants).map(([name, { fontSize, lineHeight }]) => {
      const scale = maxTextScales[name] ?? DEFAULT_MAX_TEXT_SCALE
      return [
        `${fontSize}px`,
        `font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important`,
      ]
    }),
  )

  return app.page.evaluate(
    (declarations) => {
      const overrides = new CSSStyleSheet()
      for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
        const declaration =
          rule.selectorText?.startsWith('.r-') && declarations[rule.style.fontSize]
        if (declaration) overrides.insertRule(`${rule.selectorText} { ${declaration} }`)
      }
      document.adoptedStyleSheets = [overrides]
    },
    hasLargeText ? declarationsBySize : {},
  )
}

export async function applyVariant(
  app: AppDriver,
  { model, colorScheme, language, hasLargeText = false }: Variant,
) {
  const { width, height } = deviceModels[model]
  await app.page.setViewportSize({ width, height })
  await app.page.emulateMedia({ colorScheme })
  await app.controlPreview(
    ({ application }, tag) => void application.i18n.changeLanguage(tag),
    language,
  )
  await setLargeText(app, hasLargeText)
  await app.page.waitForTimeout(SETTLING_TIME_MS)
}
