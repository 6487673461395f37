import type { i18n as I18n } from 'i18next'
import type { TranslatableMessage, Validation } from '../protocol'
import { englishBounceText } from './en'

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g

const validationIds = new Set(Object.keys(englishBounceText.labels))
const messageCodes = new Set(
  Object.keys(englishBounceText.messages).map((key) => key.replace(/_(one|other)$/, '')),
)

/** Returns the translation of a known `id`, and the host's `label` otherwise. */
export function translateValidationLabel(
  i18n: I18n,
  { id, label }: Pick<Validation, 'id' | 'label'>,
): string {
  return validationIds.has(id) ? i18n.t(`bounceText.labels.${id}`, { defaultValue: label }) : label
}

/** Returns the translation of a known `code` with complete `params`, and `message` otherwise. */
export function translateBounceMessage(
  i18n: I18n,
  { code, params = {}, message }: TranslatableMessage,
): string | undefined {
  if (code === undefined || !messageCodes.has(code)) return message

  // i18next substitutes one placeholder at a time, so it would also substitute a placeholder that
  // occurs inside a track name. A single pass leaves every value as it is.
  const template = i18n.t(`bounceText.messages.${code}`, {
    count: Number(params.count),
    defaultValue: '',
    skipInterpolation: true,
  })
  const paramNames = Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([, name = '']) => name)
  if (!paramNames.every((name) => name in params)) return message

  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
    const value = params[name] ?? ''
    return typeof value === 'number' ? value.toLocaleString(i18n.language) : value
  })
}
