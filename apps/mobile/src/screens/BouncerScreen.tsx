import { useTranslation } from 'react-i18next'
import { JobPanes } from '../components/bouncer/JobPanes'
import { ConnectionHeader } from '../components/connection/ConnectionHeader'
import { LinkIllustration } from '../components/connection/LinkIllustration'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { StorageNotice } from '../components/layout/StorageNotice'
import { Button } from '../components/ui/Button'
import { EmptyState } from '../components/ui/EmptyState'
import { WifiIcon } from '../components/ui/icons'
import { useAppStore } from '../hooks/useApplication'
import { useWindowClass } from '../hooks/useWindowClass'
import { useAppNavigation } from '../navigation/routes'

export function BouncerScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { hasTwoPanes } = useWindowClass()
  const hasHost = useAppStore('connection', (state) => state.hostId !== null)

  return (
    <Screen isWide={hasTwoPanes}>
      <ConnectionHeader title={t('common.tabs.Bouncer')} />
      <StorageNotice />
      {hasHost ? (
        <JobPanes />
      ) : (
        <ScreenBody isCentered>
          <EmptyState
            illustration={<LinkIllustration link="missing" />}
            title={t('bouncer.noHost.title')}
            message={t('bouncer.noHost.message')}
          >
            <Button
              variant="primary"
              icon={WifiIcon}
              label={t('connection.goToConnect')}
              onPress={() => navigation.navigate('Connect')}
            />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  )
}
