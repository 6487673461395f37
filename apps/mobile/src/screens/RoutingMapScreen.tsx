import { useTranslation } from 'react-i18next'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { StackHeader } from '../components/layout/StackHeader'
import { RoutingIllustration } from '../components/routing/RoutingIllustration'
import { RoutingList } from '../components/routing/RoutingList'
import { Button } from '../components/ui/Button'
import { EmptyState } from '../components/ui/EmptyState'
import { useAppStore } from '../hooks/useApplication'
import { useAppNavigation } from '../navigation/routes'

export function RoutingMapScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const routing = useAppStore('bounce', (state) => state.routing)

  return (
    <Screen>
      <StackHeader title={t('job.routing.title')} />
      {routing?.entries.length ? (
        <RoutingList routing={routing} />
      ) : (
        <ScreenBody isCentered>
          <EmptyState
            illustration={<RoutingIllustration />}
            title={t('routing.noMap.title')}
            message={t('routing.noMap.message')}
          >
            <Button label={t('routing.noMap.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  )
}
