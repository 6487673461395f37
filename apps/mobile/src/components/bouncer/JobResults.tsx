import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { Placeholder } from '../ui/Placeholder'
import { Section } from '../ui/Section'
import { JobLinks } from './JobLinks'
import { OutputsSection } from './OutputsSection'

type Props = { job: BounceJob | null }

/** About four rows of files. */
const PLACEHOLDER_HEIGHT = 168

export function JobResults({ job }: Props) {
  const { t } = useTranslation()
  const { hasSidebar, hasTwoPanes } = useWindowClass()
  const hasOutputs = useAppStore('bounce', (state) => Boolean(state.routing?.outputs.length))

  return (
    <>
      {job && <OutputsSection job={job} maxRowCount={hasSidebar ? 10 : 6} />}
      {!hasOutputs && hasTwoPanes && (
        <Section title={t('job.outputs.title')}>
          <Placeholder message={t('bouncer.noOutputs')} minHeight={PLACEHOLDER_HEIGHT} />
        </Section>
      )}
      <JobLinks />
    </>
  )
}
