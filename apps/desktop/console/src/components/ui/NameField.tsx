import { useTranslation } from 'react-i18next'
import { useDraft } from '../../hooks/useDraft'
import type { FieldProps } from './Field'
import { TextField } from './TextField'

export const MAX_NAME_LENGTH = 80

type Props = FieldProps & { value: string; onCommit: (name: string) => void }

export function NameField({ value, onCommit, ...fieldProps }: Props) {
  const { t } = useTranslation()
  const validateText = (text: string) => (text ? undefined : t('fields.nameRequired'))
  const { inputProps } = useDraft({ value, validateText, onCommit })
  return <TextField maxLength={MAX_NAME_LENGTH} {...fieldProps} {...inputProps} />
}
