import { FileWarning, Smartphone, Unplug } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useLocation, useNavigate } from 'react-router'
import { hostApi, trackRequest, useConsoleStore, useHostState } from '../../stores/consoleStore'
import { Notice } from '../ui/Notice'
import { PathText } from '../ui/PathText'

/** The host's errors and requests, on every page. A notice is omitted on the page that shows its subject. */
export function HostNotices() {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const midi = useHostState((state) => state.midi)
  const pairing = useHostState((state) => state.pairing)
  const { filePath, backupPath, saveErrorCode } = useHostState((state) => state.storage)
  const hasRequestFailed = useConsoleStore((state) => state.hasRequestFailed)

  const midiStatus = midi.isAvailable ? midi.output.status : 'unavailable'
  const isPairingRequested = pairing.status === 'ready' && pairing.requestingDeviceName !== null
  const openSettings = () => void navigate('/settings')
  const saveSettings = () => trackRequest(hostApi.saveSettings.mutate())
  const acknowledgeBackup = () => trackRequest(hostApi.acknowledgeBackup.mutate())

  return (
    <div className="flex flex-col gap-2 empty:hidden">
      {isPairingRequested && pathname !== '/connect' && (
        <Notice tone="primary" icon={Smartphone}>
          {t('connect.requested', { name: pairing.requestingDeviceName })}
          {'. '}
          {t('notices.pairingCode')}{' '}
          <span className="type-heading whitespace-nowrap">
            {pairing.code.slice(0, 3)}
            <span className="ml-2">{pairing.code.slice(3)}</span>
          </span>
        </Notice>
      )}
      {hasRequestFailed && <Notice tone="danger">{t('notices.requestFailed')}</Notice>}
      {saveErrorCode && (
        <Notice tone="danger" action={{ label: t('notices.saveAgain'), onClick: saveSettings }}>
          {t('notices.saveFailed', { code: saveErrorCode })}
          <PathText path={filePath} />
        </Notice>
      )}
      {backupPath && (
        <Notice
          icon={FileWarning}
          action={{ label: t('notices.dismiss'), onClick: acknowledgeBackup }}
        >
          {t('notices.settingsUnreadable')}
          <PathText path={backupPath} />
        </Notice>
      )}
      {midiStatus !== 'open' && pathname !== '/settings' && (
        <Notice icon={Unplug} action={{ label: t('notices.openSettings'), onClick: openSettings }}>
          {t(`notices.midi.${midiStatus}`)}
        </Notice>
      )}
    </div>
  )
}
