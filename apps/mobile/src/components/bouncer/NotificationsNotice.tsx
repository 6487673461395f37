import { useTranslation } from 'react-i18next'
import { usePreference } from '../../hooks/usePreference'
import { NotificationsDeniedNotice } from '../settings/NotificationsDeniedNotice'
import { BellOffIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

export function NotificationsNotice() {
  const { t } = useTranslation()
  const [isEnabled, setIsEnabled] = usePreference('notificationsEnabled')

  if (isEnabled) return <NotificationsDeniedNotice />
  return (
    <Notice
      tone="info"
      icon={BellOffIcon}
      message={t('bouncer.notificationsOff')}
      action={{ label: t('bouncer.enableNotifications'), onPress: () => setIsEnabled(true) }}
    />
  )
}
