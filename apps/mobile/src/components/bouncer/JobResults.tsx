import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { RoutingIllustration } from '../routing/RoutingIllustration'
import { EmptyState } from '../ui/EmptyState'
import { JobLinks } from './JobLinks'
import { OutputsSection } from './OutputsSection'

type Props = { job: BounceJob | null }

export function JobResults({ job }: Props) {
  const { t } = useTranslation()
  const { hasSidebar, hasTwoPanes } = useWindowClass()
  const hasOutputs = useAppStore('bounce', (state) => Boolean(state.routing?.outputs.length))

  // After a run, opening the export directory is the next step, so it comes before the file list.
  const isCompleted = job?.phase === 'completed'

  return (
    <>
      {isCompleted && <JobLinks />}
      {job && <OutputsSection job={job} maxRowCount={hasSidebar ? 10 : 6} />}
      {!hasOutputs && hasTwoPanes && (
        <EmptyState
          illustration={<RoutingIllustration />}
          title={t('bouncer.noOutputs.title')}
          message={t('bouncer.noOutputs.message')}
        />
      )}
      {!isCompleted && <JobLinks />}
    </>
  )
}
