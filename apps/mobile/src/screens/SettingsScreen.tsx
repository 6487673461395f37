import { useTranslation } from 'react-i18next'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { ScreenHeader } from '../components/layout/ScreenHeader'
import { StorageNotice } from '../components/layout/StorageNotice'
import { AboutSection } from '../components/settings/AboutSection'
import { GeneralSection } from '../components/settings/GeneralSection'
import { HostsSection } from '../components/settings/HostsSection'
import { InvertAxesSection } from '../components/settings/InvertAxesSection'
import { MotionSection } from '../components/settings/MotionSection'

export function SettingsScreen() {
  const { t } = useTranslation()

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Settings')} />
      <StorageNotice />
      <ScreenBody>
        <MotionSection />
        <InvertAxesSection />
        <GeneralSection />
        <HostsSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  )
}
