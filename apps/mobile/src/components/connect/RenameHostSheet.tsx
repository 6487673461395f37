import { spacing } from '@levare/shared/theme'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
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
  const [hasTriedToClose, setHasTriedToClose] = useState(false)
  const isEmpty = name.trim() === ''
  const isEdited = !isEmpty && name.trim() !== host.name
  const isDiscardOffered = isEdited && hasTriedToClose

  useAnnouncement(isDiscardOffered ? t('connect.rename.unsaved') : undefined)

  function submitName() {
    setIsSubmitted(true)
    if (isEmpty) return
    renameHost(host.id, name)
    sheetRef.current?.dismiss(onClose)
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t(isDiscardOffered ? 'connect.rename.unsaved' : 'connect.rename.title')}
      initialFocusRef={inputRef}
      onClose={onClose}
      onCloseAttempt={isEdited ? () => setHasTriedToClose(true) : undefined}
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
      <View style={styles.actions}>
        <Button variant="primary" label={t('connect.rename.save')} onPress={submitName} />
        {isDiscardOffered && (
          <Button
            label={t('connect.rename.discard')}
            onPress={() => sheetRef.current?.dismiss(onClose)}
          />
        )}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
})
