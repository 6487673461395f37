import { addBreakOpportunities, getOutputStatus } from '@levare/shared/job'
import type { BounceJob, OutputPreview } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../ui/ListRow'
import { StatusTile } from './StatusTile'

type Props = { job: BounceJob; output: OutputPreview }

export function OutputRow({ job, output }: Props) {
  const { t } = useTranslation()
  const status = getOutputStatus(job, output.round)
  const round = t('job.outputs.round', { round: output.round })

  return (
    <ListRow
      aria-label={`${output.fileName}, ${round}, ${t(`job.statuses.${status}`)}`}
      leading={<StatusTile status={status} />}
      title={addBreakOpportunities(output.fileName)}
      titleVariant="mono"
      value={round}
    />
  )
}
