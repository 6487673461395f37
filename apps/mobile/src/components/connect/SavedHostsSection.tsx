import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import type { SavedHost } from '../../stores/hostsStore'
import { List } from '../ui/List'
import { Section } from '../ui/Section'
import { HostSheet, type HostSheetName } from './HostSheet'
import { SavedHostRow } from './SavedHostRow'

export function SavedHostsSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const savedHosts = useAppStore('hosts', (state) => state.savedHosts)
  const connectedHostId = useAppStore('connection', (state) =>
    state.status === 'connected' ? state.hostId : null,
  )
  const connectToHost = useAppStore('connection', (state) => state.connectToHost)
  const startPairing = useAppStore('pairing', (state) => state.startPairing)
  const [openSheet, setOpenSheet] = useState<{ host: SavedHost; sheetName: HostSheetName } | null>(
    null,
  )

  function selectHost(host: SavedHost) {
    if (!host.isPaired) startPairing(host)
    else if (host.id === connectedHostId) navigation.navigate('Motion')
    else connectToHost(host.id)
  }

  if (savedHosts.length === 0) return null
  return (
    <>
      <Section title={t('connect.savedHosts')} footnote={t('connect.savedHostsHint')}>
        <List>
          {savedHosts.map((host) => (
            <SavedHostRow
              key={host.id}
              host={host}
              onPress={() => selectHost(host)}
              onOpenSheet={(sheetName) => setOpenSheet({ host, sheetName })}
            />
          ))}
        </List>
      </Section>
      {openSheet && (
        <HostSheet
          {...openSheet}
          onReplace={(sheetName) => setOpenSheet({ ...openSheet, sheetName })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}
