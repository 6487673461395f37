import type {
  AttitudeSample,
  MotionSensor,
  MotionSensorListener,
} from '@levare/mobile/src/device/motionSources'
import { computeOscillation, createAttitudeSample, type Pose } from './pose'
import { startSampleClock } from './sampleClock'

type FakeMotionSensor = MotionSensor & {
  isRunning: () => boolean
  /** Sets the given angles and keeps the others. */
  setPose: (changes: Partial<Pose>) => void
  /** Adds a gentle movement around the pose. */
  setAutoMoving: (isAutoMoving: boolean) => void
  /** A silent sensor delivers only the samples passed to `emitSample`. */
  setSilent: (isSilent: boolean) => void
  setAvailable: (isAvailable: boolean) => void
  emitSample: (sample: AttitudeSample) => void
}

function addMovement({ pitch, roll, yaw }: Pose, timestampMs: number): Pose {
  return {
    pitch: pitch + 32 * computeOscillation(timestampMs, 7_000),
    roll: roll + 24 * computeOscillation(timestampMs, 9_500),
    yaw: yaw + 40 * computeOscillation(timestampMs, 13_000),
  }
}

export function createFakeMotionSensor(): FakeMotionSensor {
  const pose: Pose = { pitch: 0, roll: 0, yaw: 0 }
  let listener: MotionSensorListener | null = null
  let interval: ReturnType<typeof setInterval> | undefined
  let isAutoMoving = false
  let isSilent = false
  let isAvailable = true

  function emitPose(timestampMs: number) {
    if (isSilent) return
    const currentPose = isAutoMoving ? addMovement(pose, timestampMs) : pose
    listener?.onSample(createAttitudeSample(currentPose, timestampMs))
  }

  function stop() {
    clearInterval(interval)
    listener = null
  }

  return {
    start(rateHz, newListener) {
      stop()
      listener = newListener
      if (!isAvailable) return listener.onUnavailable()
      interval = startSampleClock(rateHz, emitPose)
    },
    stop,
    isRunning: () => listener !== null,
    emitSample: (sample) => listener?.onSample(sample),
    setPose(changes) {
      Object.assign(pose, changes)
    },
    setAutoMoving(value) {
      isAutoMoving = value
    },
    setSilent(value) {
      isSilent = value
    },
    setAvailable(value) {
      isAvailable = value
      if (isAvailable) return
      clearInterval(interval)
      listener?.onUnavailable()
    },
  }
}
