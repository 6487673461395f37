import { getOutputStatus } from '@levare/shared/job'
import type { BounceJob, OutputPreview } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { Section } from '../ui/Section'
import { StatusTile } from './StatusTile'
import { WrappingName } from './WrappingName'

type Props = { job: BounceJob; outputs: OutputPreview[] }

export function OutputList({ job, outputs }: Props) {
  const { t } = useTranslation()
  if (outputs.length === 0) return null

  return (
    <Section title={t('job.outputs.title')}>
      <ul className="panel">
        {outputs.map(({ fileName, round }) => (
          <li key={round} className="panel-row">
            <StatusTile status={getOutputStatus(job, round)} />
            <div className="flex flex-1 justify-between gap-x-3 @max-md:flex-col @md:items-center">
              <span className="type-mono wrap-anywhere">
                <WrappingName name={fileName} />
              </span>
              <span className="type-detail shrink-0 text-textMuted">
                {t('job.outputs.round', { round })}
              </span>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  )
}
