import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { CameraOffIcon, ScanIcon, TriangleAlertIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

/** Says what keeps the sensor or the camera from delivering motion. */
export function SourceNotices() {
  const { t } = useTranslation()
  const { sensorStatus, arStatus, isArSupported, restartSources, selectMode } = useAppStore(
    'motion',
    (state) => state,
  )
  const { camera, openSystemSettings } = useAppStore('permissions', (state) => state)
  const retryAction = { label: t('common.retry'), onPress: restartSources }

  return (
    <>
      {isArSupported && camera === 'denied' && (
        <Notice
          icon={CameraOffIcon}
          message={t('motion.notices.cameraDenied')}
          action={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
        />
      )}
      {sensorStatus === 'unavailable' && (
        <Notice
          tone="danger"
          icon={TriangleAlertIcon}
          message={t('motion.notices.sensor.unavailable')}
          action={
            isArSupported
              ? { label: t('motion.useAr'), onPress: () => selectMode('ar') }
              : undefined
          }
        />
      )}
      {sensorStatus === 'silent' && (
        <Notice
          tone="danger"
          icon={TriangleAlertIcon}
          message={t('motion.notices.sensor.silent')}
          action={retryAction}
        />
      )}
      {arStatus === 'starting' && (
        <Notice tone="info" icon={ScanIcon} message={t('motion.notices.ar.starting')} />
      )}
      {arStatus === 'lost' && <Notice icon={ScanIcon} message={t('motion.notices.ar.lost')} />}
      {(arStatus === 'cameraUnavailable' || arStatus === 'sessionFailed') && (
        <Notice
          tone="danger"
          icon={CameraOffIcon}
          message={t(`motion.notices.ar.${arStatus}`)}
          action={retryAction}
        />
      )}
    </>
  )
}
