import { PAIRING_CODE_LENGTH } from '@levare/shared/protocol'
import { textVariants } from '@levare/shared/theme'
import { useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { normalizePairingCode } from '../../services/pairing/pairingCode'
import { InlineError } from '../ui/InlineError'
import { Text } from '../ui/Text'
import { CodeDigits } from './CodeDigits'

type Props = {
  inputRef: Ref<TextInput>
  isChecking?: boolean
  remainingAttempts?: number
  onSubmit: (code: string) => void
}

export function CodeForm({ inputRef, isChecking = false, remainingAttempts, onSubmit }: Props) {
  const { t } = useTranslation()
  const [partialCode, setPartialCode] = useState('')
  const [submittedCode, setSubmittedCode] = useState('')

  function changeCode(text: string) {
    // The input stays editable meanwhile, since disabling it would close the keyboard.
    if (isChecking) return
    const code = normalizePairingCode(text)
    if (code.length < PAIRING_CODE_LENGTH) {
      setPartialCode(code)
      return
    }
    setPartialCode('')
    setSubmittedCode(code)
    onSubmit(code)
  }

  return (
    <>
      <Text color="textMuted">{t('pairing.instruction')}</Text>
      <View>
        <CodeDigits code={isChecking ? submittedCode : partialCode} />
        <TextInput
          ref={inputRef}
          aria-label={t('pairing.codeLabel')}
          value={partialCode}
          keyboardType="number-pad"
          autoComplete="off"
          autoFocus
          caretHidden
          onChangeText={changeCode}
          style={styles.input}
        />
      </View>
      <View style={styles.status}>
        {isChecking && (
          <Text variant="detail" color="textMuted">
            {t('pairing.checking')}
          </Text>
        )}
        {remainingAttempts !== undefined && (
          <InlineError message={t('pairing.wrongCode', { count: remainingAttempts })} />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Covers the digits to take taps and pastes. iOS ignores touches on a view below 0.01 opacity.
  input: { position: 'absolute', inset: 0, opacity: 0.011, color: 'transparent' },
  status: { minHeight: textVariants.detail.lineHeight },
})
