import { isRunningPhase } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { ConnectionNotice } from '../connection/ConnectionNotice'
import { Pane, PaneRow } from '../layout/Panes'
import { ScreenBody } from '../layout/ScreenBody'
import { BounceKindsSection } from './BounceKindsSection'
import { JobActions } from './JobActions'
import { JobResults } from './JobResults'
import { JobSummary } from './JobSummary'
import { NoJobSummary } from './NoJobSummary'
import { NotificationsNotice } from './NotificationsNotice'
import { UnpinnedStartButtons } from './StartButtons'
import { ValidationsSection } from './ValidationsSection'

export function JobPanes() {
  const { t } = useTranslation()
  const { hasTwoPanes, hasLargeText } = useWindowClass()
  const job = useAppStore('bounce', (state) => state.job)

  return (
    <PaneRow>
      <Pane>
        {/* The key scrolls back to the summary when the phase changes. */}
        <ScreenBody key={job?.phase} hasFooter>
          <ConnectionNotice
            consequence={job?.phase === 'runRunning' ? t('bouncer.runsWithoutPhone') : undefined}
          />
          {job ? <JobSummary job={job} /> : <NoJobSummary />}
          <NotificationsNotice />
          {job && <ValidationsSection phase={job.phase} />}
          {hasLargeText && !isRunningPhase(job?.phase) && <UnpinnedStartButtons />}
          {!job && <BounceKindsSection />}
          {!hasTwoPanes && <JobResults job={job} />}
        </ScreenBody>
        <JobActions />
      </Pane>
      {hasTwoPanes && (
        <Pane>
          <ScreenBody>
            <JobResults job={job} />
          </ScreenBody>
        </Pane>
      )}
    </PaneRow>
  )
}
