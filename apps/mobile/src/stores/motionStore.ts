import type { MotionMode } from '@levare/shared/protocol'
import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { ArSourceState } from '../services/motion/arSource'
import type { ModeSelectorState } from '../services/motion/modeSelector'
import type { MotionReading } from '../services/motion/motionEngine'
import type { SensorSourceState } from '../services/motion/sensorSource'
import type { StreamingState } from '../services/motion/streamingControl'
import { createMirrorStore } from './mirrorStore'

export type { MotionReading }

type MotionActions = {
  /** Asks for the AR disclosure and the camera where needed, then saves the preference. */
  selectMode: (mode: MotionMode) => void
  answerArDisclosure: (isAccepted: boolean) => void
  startStreaming: () => void
  stopStreaming: () => void
  setHeld: (isHeld: boolean) => void
  recenterOrigin: () => void
  /** Retries a silent sensor or a failed AR session. */
  restartSources: () => void
  /** Calls `listener` for every frame, outside React. The sources run while a listener exists. */
  subscribeToReadings: (listener: (reading: MotionReading) => void) => () => void
}

export type MotionState = ModeSelectorState &
  StreamingState &
  SensorSourceState &
  ArSourceState &
  MotionActions

export function createMotionStore(services: Services): StoreApi<MotionState> {
  const { modeSelector, streaming, motionEngine } = services
  const actions: MotionActions = {
    selectMode: (mode) => void modeSelector.selectMode(mode),
    answerArDisclosure: modeSelector.answerArDisclosure,
    startStreaming: streaming.startStreaming,
    stopStreaming: streaming.stopStreaming,
    setHeld: streaming.setHeld,
    recenterOrigin: motionEngine.recenterOrigin,
    restartSources: motionEngine.restartSources,
    subscribeToReadings: motionEngine.subscribeToReadings,
  }
  return createMirrorStore({
    sources: [modeSelector.state, streaming.state, motionEngine.sensorState, motionEngine.arState],
    readValues: () => ({
      ...modeSelector.state.getState(),
      ...streaming.state.getState(),
      ...motionEngine.sensorState.getState(),
      ...motionEngine.arState.getState(),
    }),
    actions,
  })
}
