import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import type { PairingStep } from '../../stores/pairingStore'
import { Sheet, type SheetHandle } from '../ui/Sheet'
import { AddressForm, EMPTY_ADDRESS_DRAFT } from './AddressForm'
import { PairingStepView } from './PairingStepView'

type Props = { hasAddressForm: boolean; onClose: () => void }

function isBeforeHostReply(step: PairingStep): boolean {
  return (
    step.name === 'idle' ||
    step.name === 'connecting' ||
    (step.name === 'failed' && step.reason === 'unreachable')
  )
}

/** Open while a pairing is in progress, or while `hasAddressForm` is set. */
export function PairingSheet({ hasAddressForm, onClose }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const sheetRef = useRef<SheetHandle>(null)
  const inputRef = useRef<TextInput>(null)
  const { step, hostName, closePairing } = useAppStore('pairing', (state) => state)
  // Kept here, so that it survives closing the sheet.
  const [draft, setDraft] = useState(EMPTY_ADDRESS_DRAFT)

  // The form stays until a host answers, so that a mistyped address can be corrected.
  const isFormShown = hasAddressForm && isBeforeHostReply(step)

  function closeSheet() {
    if (step.name === 'paired') {
      setDraft(EMPTY_ADDRESS_DRAFT)
      navigation.navigate('Motion')
    }
    closePairing()
    onClose()
  }

  if (step.name === 'idle' && !hasAddressForm) return null

  return (
    <Sheet
      ref={sheetRef}
      title={isFormShown ? t('connect.addManually') : hostName}
      overline={isFormShown ? undefined : t('pairing.overline')}
      initialFocusRef={inputRef}
      onClose={closeSheet}
    >
      {isFormShown ? (
        <AddressForm inputRef={inputRef} draft={draft} onChangeDraft={setDraft} />
      ) : (
        <PairingStepView
          inputRef={inputRef}
          onFinish={() => sheetRef.current?.dismiss(closeSheet)}
        />
      )}
    </Sheet>
  )
}
