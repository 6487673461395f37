import { useTranslation } from 'react-i18next'
import { ConnectionHeader } from '../components/connection/ConnectionHeader'
import { Screen } from '../components/layout/Screen'
import { ScreenBody } from '../components/layout/ScreenBody'
import { StorageNotice } from '../components/layout/StorageNotice'
import { Pane, PaneRow } from '../components/layout/Panes'
import { ArticulationPanel } from '../components/motion/ArticulationPanel'
import { CcTiles } from '../components/motion/CcTiles'
import { LiveMeters } from '../components/motion/LiveMeters'
import { ModeSelector } from '../components/motion/ModeSelector'
import { SourceNotices } from '../components/motion/SourceNotices'
import { StreamingControls } from '../components/motion/StreamingControls'
import { StreamingNotice } from '../components/motion/StreamingNotice'
import { useAppStore } from '../hooks/useApplication'
import { useWindowClass } from '../hooks/useWindowClass'

export function MotionScreen() {
  const { t } = useTranslation()
  const { hasTwoPanes } = useWindowClass()
  const isHeld = useAppStore('motion', (state) => state.isHeld)

  return (
    <Screen isWide={hasTwoPanes}>
      <ConnectionHeader title={t('common.tabs.Motion')} hasLatency />
      <StorageNotice />
      <PaneRow>
        <Pane>
          <ScreenBody hasFooter isScrollLocked={isHeld}>
            <ModeSelector />
            <StreamingNotice />
            <SourceNotices />
            <ArticulationPanel />
            {hasTwoPanes ? (
              <CcTiles />
            ) : (
              <LiveMeters>
                <CcTiles />
              </LiveMeters>
            )}
          </ScreenBody>
          <StreamingControls />
        </Pane>
        {hasTwoPanes && (
          <Pane>
            <ScreenBody isScrollLocked={isHeld}>
              <LiveMeters />
            </ScreenBody>
          </Pane>
        )}
      </PaneRow>
    </Screen>
  )
}
