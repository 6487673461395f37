import { translateBounceMessage, translateValidationLabel } from '@levare/shared/bounce-text'
import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { Disclosure } from './Disclosure'
import { StatusTile } from './StatusTile'

const STATUSES_BY_SEVERITY = ['fail', 'warn', 'pending', 'pass'] as const

type Props = { job: BounceJob }

export function ValidationList({ job: { phase } }: Props) {
  const { t, i18n } = useTranslation()
  const validations = useHostState((state) => state.validations)
  const groups = STATUSES_BY_SEVERITY.map((status) => ({
    status,
    rows: validations.filter((validation) => validation.status === status),
  })).filter(({ rows }) => rows.length > 0)
  const worstStatus = groups[0]?.status
  if (!worstStatus) return null

  // Rows keep their order while results arrive.
  const rows = phase === 'preflightRunning' ? validations : groups.flatMap((group) => group.rows)
  const hasNewFinding = validations.some(
    ({ id, status }) =>
      status !== 'pass' && (phase.startsWith('preflight') || id === 'silentOutputs'),
  )
  const counts = groups.map((group) =>
    t(`bouncer.counts.${group.status}`, { count: group.rows.length }),
  )

  return (
    <Disclosure
      key={String(hasNewFinding)}
      icon={<StatusTile status={worstStatus} />}
      title={t('bouncer.validations')}
      summary={counts.join(', ')}
      isInitiallyOpen={hasNewFinding}
    >
      <ul className="divide-y-1 divide-divider">
        {rows.map((validation) => (
          <li key={validation.id} className="panel-row">
            <StatusTile status={validation.status} />
            <div className="wrap-anywhere">
              <p className="type-control">{translateValidationLabel(i18n, validation)}</p>
              <p className="type-detail text-textMuted">
                {translateBounceMessage(i18n, validation)}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </Disclosure>
  )
}
