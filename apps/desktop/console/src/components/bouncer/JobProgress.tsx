import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import { RoundBar } from './RoundBar'

/** Below this progress the exporter's start-up time dominates the estimate. */
const MIN_ESTIMATE_PERCENT = 5

type Props = { job: BounceJob }

export function JobProgress({ job: { phase, percent, roundCount, startedAt } }: Props) {
  const { t } = useTranslation()
  const nowMs = useCurrentTime()
  const startDate = new Date(startedAt ?? nowMs)
  const isRun = phase === 'runRunning'
  const remainingMs = ((nowMs - startDate.getTime()) * (100 - percent)) / percent

  return (
    <div className="mt-3 flex flex-col gap-3">
      <RoundBar
        label={t('bouncer.progress')}
        percent={percent}
        roundCount={isRun ? roundCount : 1}
      />
      <p className="type-detail flex flex-wrap justify-between gap-x-4 text-textMuted">
        <span>{t('bouncer.startedAt', { date: startDate })}</span>
        {isRun && percent >= MIN_ESTIMATE_PERCENT && (
          <span>
            {t('bouncer.remaining', { minutes: Math.max(1, Math.round(remainingMs / 60_000)) })}
          </span>
        )}
      </p>
    </div>
  )
}
