import type { ArFailure, ArSample, ArTracker } from '../../device/motionSources'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import type { MotionPipeline } from './motionPipeline'
import { createSilenceWatchdog } from './silenceWatchdog'

// A session reports limited tracking while it initializes. In a dark room it never gets further.
const STARTUP_TIMEOUT_MS = 10_000

type ArStatus = 'off' | 'starting' | 'tracking' | 'lost' | ArFailure

export type ArSourceState = { arStatus: ArStatus }

/** Runs the AR session, feeds its samples to `pipeline` and reports its status. */
export function createArSource(arTracker: ArTracker, pipeline: MotionPipeline) {
  const state = createServiceState<ArSourceState>({ arStatus: 'off' })
  const startupTimer = createTimer(() => setStatus('lost'))
  const watchdog = createSilenceWatchdog(handleSilence)

  function getStatus() {
    return state.getState().arStatus
  }

  function setStatus(arStatus: ArStatus) {
    if (arStatus === getStatus()) return
    if (arStatus === 'starting') startupTimer.start(STARTUP_TIMEOUT_MS)
    else startupTimer.stop()
    state.setState({ arStatus })
  }

  function handleSample(sample: ArSample) {
    if (getStatus() === 'off') return
    pipeline.addArSample(sample)
    watchdog.recordSample()
    if (sample.tracking === 'normal') setStatus('tracking')
    else if (getStatus() === 'tracking') setStatus('lost')
  }

  function handleSilence() {
    pipeline.endArTracking()
    if (getStatus() === 'tracking') setStatus('lost')
  }

  function handleFailure(failure: ArFailure) {
    if (getStatus() === 'off') return
    watchdog.stop()
    pipeline.endArTracking()
    setStatus(failure)
  }

  function start() {
    if (getStatus() !== 'off') return
    pipeline.resetPosition()
    watchdog.start()
    setStatus('starting')
    arTracker.start({ onSample: handleSample, onFailure: handleFailure })
  }

  function stop() {
    if (getStatus() === 'off') return
    arTracker.stop()
    watchdog.stop()
    setStatus('off')
  }

  return { state, start, stop }
}
