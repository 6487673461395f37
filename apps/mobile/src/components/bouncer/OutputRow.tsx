import type { BounceJob, OutputPreview } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../ui/ListRow'
import { getOutputStatus } from './roundProgress'
import { StatusTile } from './StatusTile'

type Props = { job: BounceJob; output: OutputPreview }

export function OutputRow({ job, output }: Props) {
  const { t } = useTranslation()
  const status = getOutputStatus(job, output.round)
  const round = t('bouncer.outputs.round', { round: output.round })

  return (
    <ListRow
      aria-label={`${output.fileName}, ${round}, ${t(`bouncer.outputs.statuses.${status}`)}`}
      leading={<StatusTile status={status} />}
      title={output.fileName}
      titleVariant="mono"
      value={round}
    />
  )
}
