import { isToday } from 'date-fns/isToday'

/** The time of day, with the date unless `isoDateTime` is today. */
export function formatTime(isoDateTime: string, language: string): string {
  const date = new Date(isoDateTime)
  const dateOptions: Intl.DateTimeFormatOptions = isToday(date)
    ? {}
    : { month: 'short', day: 'numeric' }
  return new Intl.DateTimeFormat(language, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  }).format(date)
}
