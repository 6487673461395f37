import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import type { SavedHost } from '../../stores/hostsStore'
import { ConfirmationSheet } from '../ui/ConfirmationSheet'
import { HostOptionsSheet } from './HostOptionsSheet'
import { RenameHostSheet } from './RenameHostSheet'

export type HostSheetName = 'options' | 'rename' | 'forget'

type Props = {
  host: SavedHost
  sheetName: HostSheetName
  onReplace: (sheetName: HostSheetName) => void
  onClose: () => void
}

export function HostSheet({ host, sheetName, onReplace, onClose }: Props) {
  const { t } = useTranslation()
  const forgetHost = useAppStore('hosts', (state) => state.forgetHost)

  switch (sheetName) {
    case 'options':
      return <HostOptionsSheet host={host} onSelect={onReplace} onClose={onClose} />
    case 'rename':
      return <RenameHostSheet host={host} onClose={onClose} />
    case 'forget':
      return (
        <ConfirmationSheet
          text={t('connect.forget', { returnObjects: true, hostName: host.name })}
          onAnswer={(isConfirmed) => {
            onClose()
            if (isConfirmed) forgetHost(host.id)
          }}
        />
      )
  }
}
