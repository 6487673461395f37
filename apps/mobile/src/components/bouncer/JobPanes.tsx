import { isRunningPhase } from '@levare/shared/protocol'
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
import { PreflightButtons } from './StartButtons'
import { ValidationsSection } from './ValidationsSection'

export function JobPanes() {
  const { hasTwoPanes, hasLargeText } = useWindowClass()
  const job = useAppStore('bounce', (state) => state.job)

  return (
    <PaneRow>
      <Pane>
        {/* The key scrolls back to the summary when the phase changes. */}
        <ScreenBody key={job?.phase} hasFooter>
          <ConnectionNotice />
          {job ? <JobSummary job={job} /> : <NoJobSummary />}
          <NotificationsNotice />
          {job && <ValidationsSection phase={job.phase} />}
          {/* With large text, pinning these too would leave no room for the result. */}
          {hasLargeText && !isRunningPhase(job?.phase) && <PreflightButtons />}
          {!job && <BounceKindsSection />}
          {!hasTwoPanes && <JobResults job={job} />}
        </ScreenBody>
        <JobActions hasPreflightButtons={!hasLargeText} />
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
