import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useAppNavigation } from '../../navigation/routes'
import { FileMusicIcon } from '../ui/icons'
import { LinkRow } from '../ui/LinkRow'
import { List } from '../ui/List'
import { Section } from '../ui/Section'
import { OutputRow } from './OutputRow'

type Props = { job: BounceJob; maxRowCount: number }

export function OutputsSection({ job, maxRowCount }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const outputs = useAppStore('bounce', (state) => state.routing?.outputs)

  if (!outputs?.length) return null

  // A long list shows the rows around the round in progress.
  const currentIndex = outputs.findIndex((output) => output.round === job.roundIndex)
  const firstIndex = Math.max(0, Math.min(currentIndex - 1, outputs.length - maxRowCount))

  return (
    <Section title={t('job.outputs.title')}>
      <List>
        {outputs.slice(firstIndex, firstIndex + maxRowCount).map((output, index) => (
          <OutputRow key={firstIndex + index} job={job} output={output} />
        ))}
        {outputs.length > maxRowCount && (
          <LinkRow
            icon={FileMusicIcon}
            title={t('job.outputs.showAll', { fileCount: outputs.length })}
            onPress={() => navigation.navigate('OutputFiles')}
          />
        )}
      </List>
    </Section>
  )
}
