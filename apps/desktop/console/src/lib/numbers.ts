const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/

/** Accepts a decimal comma and a typographic minus. Returns `NaN` for any other non-number. */
export function parseNumber(text: string): number {
  const normalizedText = text.trim().replace(',', '.').replace(/[−–]/, '-')
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN
}

/** Like `parseNumber`, but reads `12,000`, `12.000` and `12 000` as twelve thousand. */
export function parseGroupedNumber(text: string): number {
  return parseNumber(GROUPED_INTEGER_PATTERN.test(text.trim()) ? text.replace(/\D/g, '') : text)
}

export function formatNumber(value: number, language: string): string {
  return value.toLocaleString(language, { maximumFractionDigits: 3, useGrouping: false })
}

/** Formats a live value at a constant width, as in `+0.18` and `−0.21`. */
export function formatReading(value: number, language: string): string {
  return value
    .toLocaleString(language, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
      signDisplay: 'exceptZero',
    })
    .replace('-', '−')
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}
