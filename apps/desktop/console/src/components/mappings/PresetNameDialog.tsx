import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { MAX_NAME_LENGTH } from '../ui/NameField'
import { TextField } from '../ui/TextField'

type Props = {
  title: string
  initialName: string
  existingNames: string[]
  onSubmit: (name: string) => void
  onClose: () => void
}

export function PresetNameDialog({ title, initialName, existingNames, onSubmit, onClose }: Props) {
  const { t } = useTranslation()
  const [{ text, error }, setDraft] = useState<{ text: string; error?: string }>({
    text: initialName,
  })

  function submitName() {
    const name = text.trim()
    if (!name) return setDraft({ text, error: t('fields.nameRequired') })
    if (existingNames.includes(name)) return setDraft({ text, error: t('presets.nameTaken') })
    onSubmit(name)
    onClose()
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form className="flex flex-col gap-4" action={submitName}>
        <TextField
          label={t('fields.name')}
          maxLength={MAX_NAME_LENGTH}
          value={text}
          error={error}
          onFocus={(event) => event.target.select()}
          onChange={(event) => setDraft({ text: event.target.value })}
        />
        <div className="dialog-actions">
          <Button onClick={onClose}>{t('actions.cancel')}</Button>
          <Button type="submit" variant="primary">
            {t('actions.save')}
          </Button>
        </div>
      </form>
    </Dialog>
  )
}
