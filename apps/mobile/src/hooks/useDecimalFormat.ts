import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

/** Formats with two decimals in the current language. */
export function useDecimalFormat(): Intl.NumberFormat {
  const { language } = useTranslation().i18n
  return useMemo(
    () => new Intl.NumberFormat(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    [language],
  )
}
