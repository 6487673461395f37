import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import { ConnectionNotice } from '../connection/ConnectionNotice'
import { PauseIcon, UnplugIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

/** Says why motion is not reaching the host. */
export function StreamingNotice() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const connectionStatus = useAppStore('connection', (state) => state.status)
  const streamingStatus = useAppStore('motion', (state) => state.streamingStatus)

  if (connectionStatus === 'idle') {
    return (
      <Notice
        tone="info"
        icon={UnplugIcon}
        message={t('motion.notices.noHost')}
        action={{
          label: t('connection.goToConnect'),
          onPress: () => navigation.navigate('Connect'),
        }}
      />
    )
  }
  if (connectionStatus === 'connected' && streamingStatus === 'paused') {
    return <Notice tone="info" icon={PauseIcon} message={t('motion.notices.awaitingResume')} />
  }
  return (
    <ConnectionNotice
      consequence={streamingStatus === 'stopped' ? undefined : t('motion.notices.paused')}
    />
  )
}
