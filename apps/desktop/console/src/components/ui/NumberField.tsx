import { useTranslation } from 'react-i18next'
import { useDraft } from '../../hooks/useDraft'
import { formatNumber, parseGroupedNumber, parseNumber } from '../../lib/numbers'
import type { FieldProps } from './Field'
import { TextField } from './TextField'

type Props = FieldProps & {
  value: number
  min: number
  max: number
  isInteger?: boolean
  /** Returns the error message for a number that is in range but still invalid. */
  validateNumber?: (value: number) => string | undefined
  onCommit: (value: number) => void
}

export function NumberField(props: Props) {
  const { value, min, max, isInteger, validateNumber, onCommit, ...fieldProps } = props
  const { t, i18n } = useTranslation()
  const parseText = isInteger ? parseGroupedNumber : parseNumber

  function validateText(text: string) {
    const number = parseText(text)
    if (Number.isNaN(number) || number < min || number > max) return t('fields.range', { min, max })
    if (isInteger && !Number.isInteger(number)) return t('fields.integer')
    return validateNumber?.(number)
  }

  const { inputProps } = useDraft({
    value: formatNumber(value, i18n.language),
    validateText,
    onCommit: (text) => onCommit(parseText(text)),
  })
  return <TextField {...fieldProps} {...inputProps} />
}
