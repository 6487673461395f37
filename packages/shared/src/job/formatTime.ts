/** The time of day, with the date unless `dateTime` (ISO 8601 or epoch milliseconds) is today. */
export function formatTime(dateTime: string | number, language: string): string {
  const date = new Date(dateTime)
  const isToday = date.toDateString() === new Date().toDateString()
  const dateOptions: Intl.DateTimeFormatOptions = isToday ? {} : { month: 'short', day: 'numeric' }
  return new Intl.DateTimeFormat(language, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  }).format(date)
}
