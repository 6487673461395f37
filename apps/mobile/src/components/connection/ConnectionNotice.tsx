import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useCurrentHost } from '../../hooks/useCurrentHost'
import { useAppNavigation } from '../../navigation/routes'
import type { ConnectionState } from '../../stores/connectionStore'
import type { SavedHost } from '../../stores/hostsStore'
import { CircleArrowUpIcon, UnplugIcon, WifiOffIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

type Props = {
  /** A sentence on what a lost connection means for this screen. */
  consequence?: string
}

function selectProblem({ status, lastError }: ConnectionState) {
  if (lastError) return lastError
  return status === 'reconnecting' || status === 'offline' ? status : null
}

export function ConnectionNotice({ consequence }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const host = useCurrentHost()
  const problem = useAppStore('connection', selectProblem)
  const retryConnection = useAppStore('connection', (state) => state.retryConnection)
  const startPairing = useAppStore('pairing', (state) => state.startPairing)

  function openPairing(target: SavedHost) {
    navigation.navigate('Connect')
    startPairing(target)
  }

  if (!host || !problem) return null
  const message = t(`connection.problems.${problem}`, { hostName: host.name })

  switch (problem) {
    case 'updateRequired':
      return (
        <Notice
          tone="danger"
          icon={CircleArrowUpIcon}
          title={t('connection.updateRequiredTitle')}
          message={message}
          action={{ label: t('common.retry'), onPress: retryConnection }}
        />
      )
    case 'tokenRefused':
      return (
        <Notice
          icon={UnplugIcon}
          message={message}
          action={{ label: t('connection.pairAgain'), onPress: () => openPairing(host) }}
        />
      )
    default:
      return (
        <Notice
          tone={problem === 'reconnecting' ? 'warning' : 'danger'}
          icon={WifiOffIcon}
          message={consequence ? `${consequence} ${message}` : message}
          action={{ label: t('common.retry'), onPress: retryConnection }}
        />
      )
  }
}
