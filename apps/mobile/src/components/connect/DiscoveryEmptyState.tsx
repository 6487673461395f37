import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { LinkIllustration } from '../connection/LinkIllustration'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { RefreshCwIcon, SettingsIcon } from '../ui/icons'

const LINKS = {
  searching: 'searching',
  listening: 'missing',
  denied: 'blocked',
  failed: 'blocked',
} as const

export function DiscoveryEmptyState() {
  const { t } = useTranslation()
  const status = useAppStore('hosts', (state) => state.discoveryStatus)
  const restartDiscovery = useAppStore('hosts', (state) => state.restartDiscovery)
  const openSystemSettings = useAppStore('permissions', (state) => state.openSystemSettings)

  return (
    <EmptyState
      illustration={<LinkIllustration link={LINKS[status]} />}
      title={t(`connect.discovery.${status}.title`)}
      message={t(`connect.discovery.${status}.message`)}
    >
      {status === 'denied' ? (
        <Button
          variant="primary"
          icon={SettingsIcon}
          label={t('common.openSystemSettings')}
          onPress={openSystemSettings}
        />
      ) : (
        <Button
          variant="primary"
          icon={RefreshCwIcon}
          label={t('connect.searchAgain')}
          isLoading={status === 'searching'}
          onPress={restartDiscovery}
        />
      )}
    </EmptyState>
  )
}
