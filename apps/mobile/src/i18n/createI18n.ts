import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import { german } from './de'
import { english } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

const FALLBACK_LANGUAGE = 'en'

const resources = { en: { translation: english }, de: { translation: german } }

type Language = keyof typeof resources

export function createI18n(): i18n {
  const instance = createInstance()
  void instance.init({
    resources,
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  })
  return instance
}

/**
 * Returns the first of `systemTags` that fits `locale`, region included, so that `en-GB` keeps
 * its 24-hour clock.
 */
export function resolveLanguageTag(locale: Language | 'system', systemTags: string[]): string {
  const languages = locale === 'system' ? Object.keys(resources) : [locale]
  const systemTag = systemTags.find((tag) =>
    languages.some((language) => tag.split('-')[0] === language),
  )
  return systemTag ?? (locale === 'system' ? FALLBACK_LANGUAGE : locale)
}
