import type {
  ArFailure,
  ArSample,
  ArTracker,
  ArTrackerListener,
  Vector3,
} from '@levare/mobile/src/device/motionSources'
import type { TrackingState } from '@levare/shared/protocol'
import { computeOscillation } from './pose'
import { startSampleClock } from './sampleClock'

const CAMERA_RATE_HZ = 60
// Below the step that the app takes for a tracking correction.
const MAX_STEP_METERS = 0.1
const UPRIGHT_ORIENTATION = { x: 0, y: 0, z: 0, w: 1 }

type FakeArTracker = ArTracker & {
  isRunning: () => boolean
  /** Moves to the given coordinates, in meters, at the speed of a fast hand. */
  setPosition: (changes: Partial<Vector3>) => void
  /** Adds a gentle movement around the position. */
  setAutoMoving: (isAutoMoving: boolean) => void
  /** The app reads this at launch and on each return to the foreground. */
  setSupported: (isSupported: boolean) => void
  setRequiresDisclosure: (requiresDisclosure: boolean) => void
  setTracking: (tracking: TrackingState) => void
  /** Ends the running session and fails every later start, until called with null. */
  setFailure: (failure: ArFailure | null) => void
  /** A silent tracker delivers only the samples passed to `emitSample`. */
  setSilent: (isSilent: boolean) => void
  emitSample: (sample: ArSample) => void
}

function addMovement({ x, y, z }: Vector3, timestampMs: number): Vector3 {
  return {
    x: x + 0.2 * computeOscillation(timestampMs, 8_000),
    y: y + 0.15 * computeOscillation(timestampMs, 5_500),
    z: z + 0.12 * computeOscillation(timestampMs, 11_000),
  }
}

function stepToward(from: Vector3, to: Vector3): Vector3 {
  const stepAxis = (axis: keyof Vector3) =>
    Math.max(from[axis] - MAX_STEP_METERS, Math.min(from[axis] + MAX_STEP_METERS, to[axis]))
  return { x: stepAxis('x'), y: stepAxis('y'), z: stepAxis('z') }
}

export function createFakeArTracker(): FakeArTracker {
  const target: Vector3 = { x: 0, y: 0, z: 0 }
  let position: Vector3 | null = null
  let listener: ArTrackerListener | null = null
  let interval: ReturnType<typeof setInterval> | undefined
  let tracking: TrackingState = 'normal'
  let failure: ArFailure | null = null
  let isAutoMoving = false
  let isSupported = true
  let isSilent = false

  function emitPosition(timestampMs: number) {
    if (isSilent) return
    const destination = isAutoMoving ? addMovement(target, timestampMs) : target
    position = stepToward(position ?? destination, destination)
    listener?.onSample({ timestampMs, position, orientation: UPRIGHT_ORIENTATION, tracking })
  }

  function stop() {
    clearInterval(interval)
    listener = null
    position = null
  }

  function reportFailure() {
    if (!failure) return
    const failedListener = listener
    stop()
    failedListener?.onFailure(failure)
  }

  const tracker: FakeArTracker = {
    requiresDisclosure: false,
    isSupported: () => Promise.resolve(isSupported),
    start(newListener) {
      stop()
      listener = newListener
      interval = startSampleClock(CAMERA_RATE_HZ, emitPosition)
      reportFailure()
    },
    stop,
    isRunning: () => listener !== null,
    emitSample: (sample) => listener?.onSample(sample),
    setPosition(changes) {
      Object.assign(target, changes)
    },
    setAutoMoving(value) {
      isAutoMoving = value
    },
    setSupported(value) {
      isSupported = value
    },
    setRequiresDisclosure(value) {
      tracker.requiresDisclosure = value
    },
    setTracking(value) {
      tracking = value
    },
    setFailure(value) {
      failure = value
      reportFailure()
    },
    setSilent(value) {
      isSilent = value
    },
  }
  return tracker
}
