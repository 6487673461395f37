import { DEFAULT_PORT } from '@levare/shared/protocol'
import { useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type TextInput } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { parseHostEndpoint } from '../../services/connection/hostAddress'
import { Button } from '../ui/Button'
import { InlineError } from '../ui/InlineError'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

export type AddressDraft = { addressText: string; portText: string }

type Props = {
  inputRef: Ref<TextInput>
  draft: AddressDraft
  onChangeDraft: (draft: AddressDraft) => void
}

export const EMPTY_ADDRESS_DRAFT: AddressDraft = { addressText: '', portText: String(DEFAULT_PORT) }

export function AddressForm({ inputRef, draft, onChangeDraft }: Props) {
  const { t } = useTranslation()
  const { step, startPairing } = useAppStore('pairing', (state) => state)
  const { addressText, portText } = draft
  const [isSubmitted, setIsSubmitted] = useState(false)

  const result = parseHostEndpoint(addressText, portText)
  const errors = isSubmitted && !result.ok ? result : undefined

  function submitAddress() {
    setIsSubmitted(true)
    if (result.ok) startPairing(result.endpoint)
  }

  return (
    <>
      <Text color="textMuted">{t('pairing.manual.instruction')}</Text>
      <TextField
        ref={inputRef}
        label={t('pairing.manual.address')}
        placeholder="192.168.1.20"
        value={addressText}
        error={errors?.addressError && t(`pairing.manual.addressErrors.${errors.addressError}`)}
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'url' })}
        autoCapitalize="none"
        returnKeyType="go"
        onChangeText={(text) => onChangeDraft({ ...draft, addressText: text })}
        onSubmitEditing={submitAddress}
      />
      <TextField
        label={t('pairing.manual.port')}
        placeholder={String(DEFAULT_PORT)}
        value={portText}
        error={errors?.portError && t(`pairing.manual.portErrors.${errors.portError}`)}
        keyboardType="number-pad"
        onChangeText={(text) => onChangeDraft({ ...draft, portText: text })}
        onSubmitEditing={submitAddress}
      />
      {step.name === 'failed' && !errors && (
        <InlineError message={t('pairing.failures.unreachable')} />
      )}
      <Button
        variant="primary"
        label={t('pairing.manual.submit')}
        isLoading={step.name === 'connecting'}
        onPress={submitAddress}
      />
    </>
  )
}
