import type { CreationError } from '@levare/desktop/src/console/createDirectory'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest } from '../../stores/consoleStore'
import { Button } from '../ui/Button'
import { TextField } from '../ui/TextField'

type Props = {
  parentDirectory: string
  onCreated: (directory: string) => void
  onClose: () => void
}

export function NewDirectoryForm({ parentDirectory, onCreated, onClose }: Props) {
  const { t } = useTranslation()
  const [name, setName] = useState('')
  const [error, setError] = useState<CreationError>()

  async function createDirectory() {
    const result = await hostApi.createDirectory.mutate({ parentDirectory, name })
    if ('error' in result) return setError(result.error)
    onCreated(result.directory)
    onClose()
  }

  return (
    <form className="flex flex-col gap-4" action={() => trackRequest(createDirectory())}>
      <TextField
        label={t('pathDialog.newName')}
        autoFocus
        value={name}
        error={error && t(`pathDialog.${error}`)}
        onChange={(event) => setName(event.target.value)}
      />
      <div className="dialog-actions">
        <Button onClick={onClose}>{t('actions.cancel')}</Button>
        <Button type="submit" variant="primary">
          {t('pathDialog.create')}
        </Button>
      </div>
    </form>
  )
}
