import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import type { PairingStep } from '../../stores/pairingStore'
import { Sheet, type SheetHandle } from '../ui/Sheet'
import { AddressForm } from './AddressForm'
import { PairingStepView } from './PairingStepView'

type Props = { hasAddressForm: boolean; onClose: () => void }

function isBeforeHostReply(step: PairingStep): boolean {
  return (
    step.name === 'idle' ||
    step.name === 'connecting' ||
    (step.name === 'failed' && step.reason === 'unreachable')
  )
}

export function PairingSheet({ hasAddressForm, onClose }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const sheetRef = useRef<SheetHandle>(null)
  const inputRef = useRef<TextInput>(null)
  const { step, hostName } = useAppStore('pairing', (state) => state)

  // The form stays until a host answers, so that a mistyped address can be corrected.
  const isFormShown = hasAddressForm && isBeforeHostReply(step)

  function closeSheet() {
    if (step.name === 'paired') navigation.navigate('Motion')
    onClose()
  }

  return (
    <Sheet
      ref={sheetRef}
      title={isFormShown ? t('connect.addManually') : hostName}
      overline={isFormShown ? undefined : t('pairing.overline')}
      initialFocusRef={inputRef}
      onClose={closeSheet}
    >
      {isFormShown ? (
        <AddressForm inputRef={inputRef} />
      ) : (
        <PairingStepView
          inputRef={inputRef}
          onFinish={() => sheetRef.current?.dismiss(closeSheet)}
        />
      )}
    </Sheet>
  )
}
