import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { ConnectionNotice } from '../connection/ConnectionNotice'
import { Pane, PaneRow } from '../layout/Panes'
import { ScreenBody } from '../layout/ScreenBody'
import { BounceKindsSection } from './BounceKindsSection'
import { JobActions } from './JobActions'
import { JobLinks } from './JobLinks'
import { JobSummary } from './JobSummary'
import { NoJobSummary } from './NoJobSummary'
import { NotificationsNotice } from './NotificationsNotice'
import { OutputsSection } from './OutputsSection'
import { ValidationsSection } from './ValidationsSection'

export function JobPanes() {
  const { hasSidebar, hasTwoPanes } = useWindowClass()
  const job = useAppStore('bounce', (state) => state.job)

  // After a run, opening the export directory is the next step, so it comes before the file list.
  const isCompleted = job?.phase === 'completed'
  const results = (
    <>
      {isCompleted && <JobLinks />}
      {job ? (
        <OutputsSection job={job} maxRowCount={hasSidebar ? 10 : 6} />
      ) : (
        <BounceKindsSection />
      )}
      {!isCompleted && <JobLinks />}
    </>
  )

  return (
    <PaneRow>
      <Pane>
        {/* The key scrolls back to the summary when the phase changes. */}
        <ScreenBody key={job?.phase} hasFooter>
          <ConnectionNotice />
          {job ? <JobSummary job={job} /> : <NoJobSummary />}
          <NotificationsNotice />
          {job && <ValidationsSection phase={job.phase} />}
          {!hasTwoPanes && results}
        </ScreenBody>
        <JobActions />
      </Pane>
      {hasTwoPanes && (
        <Pane>
          <ScreenBody>{results}</ScreenBody>
        </Pane>
      )}
    </PaneRow>
  )
}
