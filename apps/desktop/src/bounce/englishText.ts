import { englishBounceText, translateBounceMessage } from '@levare/shared/bounce-text'
import type { TranslatableMessage, Validation } from '@levare/shared/protocol'
import { createInstance } from 'i18next'
import { toBounceMessage, type ValidationResult } from './bounceEngine'

const i18n = createInstance()
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { bounceText: englishBounceText } } },
  initAsync: false,
})

export function describeValidation(jobId: string, result: ValidationResult): Validation {
  return {
    ...result,
    jobId,
    label: englishBounceText.labels[result.id],
    message: translateBounceMessage(i18n, result),
  }
}

export function describeError(error: unknown): TranslatableMessage {
  const bounceMessage = toBounceMessage(error)
  return { ...bounceMessage, message: translateBounceMessage(i18n, bounceMessage) }
}
