import { getJobHeadline } from '@levare/shared/job'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppStore } from '../../hooks/useApplication'
import { getConnectionBadge } from '../connection/connectionBadge'

/** Speaks connection and job changes on every tab. Live values are never announced. */
export function StatusAnnouncer() {
  const { t } = useTranslation()
  const status = useAppStore('connection', (state) => state.status)
  const jobHeadline = useAppStore('bounce', ({ job, validations }) =>
    job ? getJobHeadline(t, job, validations) : undefined,
  )

  useAnnouncement(status === 'idle' ? undefined : getConnectionBadge(t, status).label)
  useAnnouncement(jobHeadline)

  return null
}
