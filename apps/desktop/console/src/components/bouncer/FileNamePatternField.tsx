import {
  FILE_NAME_TOKENS,
  renderFileName,
  validateFileNamePattern,
} from '@levare/desktop/src/bounce/fileNamePattern'
import { translateBounceMessage } from '@levare/shared/bounce-text'
import { CornerDownRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useDraft } from '../../hooks/useDraft'
import { TextField } from '../ui/TextField'

type Props = { pattern: string; projectName: string; onCommit: (pattern: string) => void }

export function FileNamePatternField({ pattern, projectName, onCommit }: Props) {
  const { t, i18n } = useTranslation()

  function validateText(text: string) {
    const patternError = validateFileNamePattern(text)
    return patternError && translateBounceMessage(i18n, patternError)
  }

  const { inputProps, commitText } = useDraft({ value: pattern, validateText, onCommit })
  const text = inputProps.value
  const error = validateText(text)
  const exampleValues = {
    project: projectName || t('bounceSetup.exampleProject'),
    stem: t('bounceSetup.exampleStem'),
    number: 1,
    date: new Date(),
  }

  return (
    <div className="flex flex-col gap-2">
      <TextField label={t('bounceSetup.pattern')} isMonospaced {...inputProps} error={error} />
      {!error && (
        <output
          aria-label={t('bounceSetup.preview')}
          className="type-mono flex gap-2 wrap-anywhere"
        >
          <CornerDownRight size={16} className="text-primary" />
          {renderFileName(text, exampleValues)}
        </output>
      )}
      <div className="flex flex-wrap gap-1">
        {FILE_NAME_TOKENS.map((token) => (
          <button
            key={token}
            type="button"
            aria-label={t('bounceSetup.appendToken', { token })}
            className="type-mono min-h-target grow rounded-badge bg-surfaceVariant px-1 transition hover:bg-divider active:translate-y-px"
            onClick={() => commitText(text ? `${text}_${token}` : token)}
          >
            {token}
          </button>
        ))}
      </div>
    </div>
  )
}
