import type { TFunction } from 'i18next'
import type { ConnectionStatus } from '../../stores/connectionStore'
import type { BadgeContent } from '../ui/StatusBadge'

export function getConnectionBadge(t: TFunction, status: ConnectionStatus): BadgeContent {
  switch (status) {
    case 'connected':
      return { label: t('connection.status.connected'), color: 'success' }
    case 'connecting':
    case 'reconnecting':
      return { label: t(`connection.status.${status}`), color: 'warning' }
    case 'offline':
    case 'error':
      return { label: t('connection.status.offline'), color: 'danger' }
    case 'idle':
      return { label: t('connection.status.offline'), color: 'textSubtle' }
  }
}
