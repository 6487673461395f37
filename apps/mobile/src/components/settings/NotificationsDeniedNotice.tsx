import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { BellOffIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

export function NotificationsDeniedNotice() {
  const { t } = useTranslation()
  const { notifications, openSystemSettings } = useAppStore('permissions', (state) => state)

  if (notifications !== 'denied') return null
  return (
    <Notice
      icon={BellOffIcon}
      message={t('settings.notificationsDenied')}
      action={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
    />
  )
}
