import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { ConnectionNotice } from '../connection/ConnectionNotice'
import { Pane, PaneRow } from '../layout/Panes'
import { ScreenBody } from '../layout/Screen'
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

  const results = (
    <>
      {job ? (
        <OutputsSection job={job} maxRowCount={hasSidebar ? 10 : 6} />
      ) : (
        <BounceKindsSection />
      )}
      <JobLinks />
    </>
  )

  return (
    <PaneRow>
      <Pane>
        {/* The key scrolls back to the summary when the phase changes. */}
        <ScreenBody key={job?.phase}>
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
          <ScreenBody isLast>{results}</ScreenBody>
        </Pane>
      )}
    </PaneRow>
  )
}
