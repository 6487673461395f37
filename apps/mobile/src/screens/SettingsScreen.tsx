import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pane, PaneRow } from '../components/layout/Panes'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { ScreenHeader } from '../components/layout/ScreenHeader'
import { StorageNotice } from '../components/layout/StorageNotice'
import { AboutSection } from '../components/settings/AboutSection'
import { GeneralSection } from '../components/settings/GeneralSection'
import { HostsSection } from '../components/settings/HostsSection'
import { InvertAxesSection } from '../components/settings/InvertAxesSection'
import { MotionSection } from '../components/settings/MotionSection'
import { ConfirmationSheet } from '../components/ui/ConfirmationSheet'
import { useAppStore } from '../hooks/useApplication'
import { useWindowClass } from '../hooks/useWindowClass'

export function SettingsScreen() {
  const { t } = useTranslation()
  const { hasTwoPanes } = useWindowClass()
  const forgetAllHosts = useAppStore('hosts', (state) => state.forgetAllHosts)
  // Kept here, because rotating a tablet remounts the section in another pane.
  const [isConfirming, setIsConfirming] = useState(false)

  function answerConfirmation(isConfirmed: boolean) {
    setIsConfirming(false)
    if (isConfirmed) forgetAllHosts()
  }

  const secondarySections = (
    <>
      <HostsSection onForgetAll={() => setIsConfirming(true)} />
      <AboutSection />
    </>
  )

  return (
    <Screen isWide={hasTwoPanes}>
      <ScreenHeader title={t('common.tabs.Settings')} />
      <StorageNotice />
      <PaneRow>
        <Pane>
          <ScreenBody>
            <MotionSection />
            <InvertAxesSection />
            <GeneralSection />
            {!hasTwoPanes && secondarySections}
          </ScreenBody>
        </Pane>
        {hasTwoPanes && (
          <Pane>
            <ScreenBody>{secondarySections}</ScreenBody>
          </Pane>
        )}
      </PaneRow>
      {isConfirming && (
        <ConfirmationSheet
          text={t('settings.forgetAll', { returnObjects: true })}
          onAnswer={answerConfirmation}
        />
      )}
    </Screen>
  )
}
