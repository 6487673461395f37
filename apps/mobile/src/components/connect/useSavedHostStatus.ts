import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { de } from 'date-fns/locale/de'
import { enUS } from 'date-fns/locale/en-US'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import type { SavedHost } from '../../stores/hostsStore'
import { getConnectionBadge } from '../connection/connectionBadge'
import type { BadgeContent } from '../ui/StatusBadge'

const MINUTE_MS = 60_000

export function useSavedHostStatus(host: SavedHost): { detail: string; badge?: BadgeContent } {
  const { t, i18n } = useTranslation()
  const currentTimeMs = useCurrentTime(MINUTE_MS)
  const status = useAppStore('connection', (state) =>
    state.hostId === host.id ? state.status : 'idle',
  )
  const isDiscovered = useAppStore('hosts', (state) =>
    state.discoveredHosts.some(({ id }) => id === host.id),
  )

  if (!host.isPaired) return { detail: t('connect.host.unpaired') }
  if (status !== 'idle') return { detail: host.address, badge: getConnectionBadge(t, status) }
  if (isDiscovered)
    return { detail: host.address, badge: { label: t('connect.host.available'), color: 'primary' } }

  const lastSeenMs = Math.min(Date.parse(host.lastSeen), currentTimeMs - MINUTE_MS)
  // Hermes has no Intl.RelativeTimeFormat.
  const elapsedTime = formatDistanceStrict(lastSeenMs, currentTimeMs, {
    addSuffix: true,
    locale: i18n.resolvedLanguage === 'de' ? de : enUS,
  })
  return { detail: t('connect.host.lastSeen', { elapsedTime }) }
}
