import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles } from '../../theme/styles'
import { Icon } from '../ui/Icon'
import { RefreshCwIcon } from '../ui/icons'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { LoadingShapes } from '../ui/LoadingShapes'
import { Section } from '../ui/Section'
import { DiscoveryEmptyState } from './DiscoveryEmptyState'
import { HostSummary } from './HostSummary'
import { PairLabel } from './PairLabel'

export function NetworkHostsSection() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { savedHosts, discoveredHosts, discoveryStatus, restartDiscovery } = useAppStore(
    'hosts',
    (state) => state,
  )
  const isConnected = useAppStore('connection', (state) => state.status === 'connected')
  const startPairing = useAppStore('pairing', (state) => state.startPairing)

  const newHosts = discoveredHosts.filter((host) => !savedHosts.some(({ id }) => id === host.id))
  const isSearching = discoveryStatus === 'searching'
  const hasSearchFailed = discoveryStatus === 'denied' || discoveryStatus === 'failed'

  if (hasSearchFailed || (discoveredHosts.length === 0 && !isConnected))
    return <DiscoveryEmptyState />
  return (
    <Section title={t('connect.networkHosts')} accessory={isSearching && <LoadingShapes />}>
      <List>
        {newHosts.map((host) => (
          <Pressable
            key={host.id}
            role="button"
            onPress={() => startPairing(host)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <HostSummary
              name={host.name}
              detail={t('connect.host.readyToPair')}
              accessory={<PairLabel />}
            />
          </Pressable>
        ))}
        {newHosts.length === 0 && (
          <ListRow
            title={t(isSearching ? 'connect.searchingOtherHosts' : 'connect.noOtherHosts')}
            titleVariant="detail"
            titleColor="textMuted"
            accessibilityHint={t('connect.searchAgain')}
            trailing={!isSearching && <Icon icon={RefreshCwIcon} color="primary" />}
            onPress={restartDiscovery}
          />
        )}
      </List>
    </Section>
  )
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.surfaceVariant },
}))
