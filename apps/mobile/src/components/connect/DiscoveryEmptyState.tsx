import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { LinkIllustration } from '../connection/LinkIllustration'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { RefreshCwIcon, SettingsIcon } from '../ui/icons'
import { LoadingShapes } from '../ui/LoadingShapes'

const LINKS = {
  searching: 'searching',
  listening: 'missing',
  denied: 'blocked',
  failed: 'blocked',
} as const

export function DiscoveryEmptyState() {
  const { t } = useTranslation()
  const { isShort } = useWindowClass()
  const status = useAppStore('hosts', (state) => state.discoveryStatus)
  const restartDiscovery = useAppStore('hosts', (state) => state.restartDiscovery)
  const openSystemSettings = useAppStore('permissions', (state) => state.openSystemSettings)

  return (
    <EmptyState
      illustration={<LinkIllustration link={LINKS[status]} />}
      title={t(`connect.discovery.${status}.title`)}
      message={t(`connect.discovery.${status}.message`)}
    >
      {status === 'searching' && isShort && <LoadingShapes />}
      {status === 'denied' && (
        <Button
          variant="primary"
          icon={SettingsIcon}
          label={t('common.openSystemSettings')}
          onPress={openSystemSettings}
        />
      )}
      {(status === 'listening' || status === 'failed') && (
        <Button
          variant="primary"
          icon={RefreshCwIcon}
          label={t('connect.searchAgain')}
          onPress={restartDiscovery}
        />
      )}
    </EmptyState>
  )
}
