import type { Preferences } from '@levare/desktop/src/settings/settings'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { german } from './de'
import { english } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

const FALLBACK_LANGUAGE = 'en'

const resources = { en: { translation: english }, de: { translation: german } }

/** Keeps the browser's region, so that `en-GB` keeps its 24-hour clock. */
function resolveLanguageTag(locale: Preferences['locale']): string {
  const languages = locale === 'system' ? Object.keys(resources) : [locale]
  const tag = navigator.languages.find((candidate) => languages.includes(candidate.slice(0, 2)))
  return tag ?? (locale === 'system' ? FALLBACK_LANGUAGE : locale)
}

export function initializeI18n() {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language
  })
  void i18next.use(initReactI18next).init({
    resources,
    lng: resolveLanguageTag('system'),
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  })
}

export function applyLocale(locale: Preferences['locale']) {
  void i18next.changeLanguage(resolveLanguageTag(locale))
}
