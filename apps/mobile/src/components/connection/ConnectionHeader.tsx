import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useCurrentHost } from '../../hooks/useCurrentHost'
import { ScreenHeader } from '../layout/ScreenHeader'
import { StatusBadge } from '../ui/StatusBadge'
import { Text } from '../ui/Text'
import { getConnectionBadge } from './connectionBadge'

type Props = { title: string; hasLatency?: boolean }

function HostSubtitle({ hasLatency }: Pick<Props, 'hasLatency'>) {
  const { t } = useTranslation()
  const hostName = useCurrentHost()?.name ?? t('connection.noHost')
  const latencyMs = useAppStore('connection', (state) => (hasLatency ? state.latencyMs : null))

  return (
    <Text variant="detail" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
      {latencyMs === null ? hostName : t('connection.hostWithLatency', { hostName, latencyMs })}
    </Text>
  )
}

export function ConnectionHeader({ title, hasLatency }: Props) {
  const { t } = useTranslation()
  const status = useAppStore('connection', (state) => state.status)

  return (
    <ScreenHeader
      title={title}
      subtitle={<HostSubtitle hasLatency={hasLatency} />}
      badge={<StatusBadge {...getConnectionBadge(t, status)} />}
    />
  )
}
