import { spacing } from '@levare/shared/theme'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { Sheet, type SheetHandle } from './Sheet'
import { Text } from './Text'

type Props = {
  text: { title: string; message: string; confirm: string; decline: string }
  confirmVariant?: 'primary' | 'danger'
  /** Declines by itself, because the question no longer applies. */
  isObsolete?: boolean
  /** Must unmount the sheet. */
  onAnswer: (isConfirmed: boolean) => void
}

export function ConfirmationSheet({
  text,
  confirmVariant = 'danger',
  isObsolete = false,
  onAnswer,
}: Props) {
  const sheetRef = useRef<SheetHandle>(null)

  function submitAnswer(isConfirmed: boolean) {
    sheetRef.current?.dismiss(() => onAnswer(isConfirmed))
  }

  useEffect(() => {
    if (isObsolete) submitAnswer(false)
  })

  return (
    <Sheet ref={sheetRef} title={text.title} onClose={() => onAnswer(false)}>
      <Text color="textMuted">{text.message}</Text>
      <View style={styles.actions}>
        <Button variant={confirmVariant} label={text.confirm} onPress={() => submitAnswer(true)} />
        <Button label={text.decline} onPress={() => submitAnswer(false)} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
})
