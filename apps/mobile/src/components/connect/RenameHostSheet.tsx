import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import type { SavedHost } from '../../stores/hostsStore'
import { Button } from '../ui/Button'
import { Sheet, type SheetHandle } from '../ui/Sheet'
import { TextField } from '../ui/TextField'

type Props = { host: SavedHost; onClose: () => void }

/** The length of a Bonjour instance name, so that any discovered name can be edited. */
const MAX_NAME_LENGTH = 63

export function RenameHostSheet({ host, onClose }: Props) {
  const { t } = useTranslation()
  const sheetRef = useRef<SheetHandle>(null)
  const inputRef = useRef<TextInput>(null)
  const renameHost = useAppStore('hosts', (state) => state.renameHost)
  const [name, setName] = useState(host.name)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isEmpty = name.trim() === ''

  function submitName() {
    setIsSubmitted(true)
    if (isEmpty) return
    renameHost(host.id, name)
    sheetRef.current?.dismiss(onClose)
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('connect.rename.title')}
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label={t('connect.rename.label')}
        value={name}
        error={isSubmitted && isEmpty ? t('connect.rename.empty') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button variant="primary" label={t('connect.rename.save')} onPress={submitName} />
    </Sheet>
  )
}
