import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BrandHeader } from '../components/connect/BrandHeader'
import { DriftingShapes } from '../components/connect/DriftingShapes'
import { NetworkHostsSection } from '../components/connect/NetworkHostsSection'
import { SavedHostsSection } from '../components/connect/SavedHostsSection'
import { ConnectionNotice } from '../components/connection/ConnectionNotice'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { ScreenFooter } from '../components/layout/ScreenFooter'
import { StorageNotice } from '../components/layout/StorageNotice'
import { PairingSheet } from '../components/pairing/PairingSheet'
import { Button } from '../components/ui/Button'
import { PlusIcon } from '../components/ui/icons'

export function ConnectScreen() {
  const { t } = useTranslation()
  const [isAddingManually, setIsAddingManually] = useState(false)

  return (
    <>
      <DriftingShapes />
      <Screen>
        <StorageNotice />
        <ScreenBody hasFooter>
          <BrandHeader />
          <ConnectionNotice />
          <SavedHostsSection />
          <NetworkHostsSection />
        </ScreenBody>
        <ScreenFooter>
          <Button
            icon={PlusIcon}
            label={t('connect.addManually')}
            onPress={() => setIsAddingManually(true)}
          />
        </ScreenFooter>
      </Screen>
      <PairingSheet hasAddressForm={isAddingManually} onClose={() => setIsAddingManually(false)} />
    </>
  )
}
