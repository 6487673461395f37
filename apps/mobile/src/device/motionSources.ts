import type { TrackingState } from '@levare/shared/protocol'

export type Vector3 = { x: number; y: number; z: number }
export type Quaternion = { x: number; y: number; z: number; w: number }

export type AttitudeSample = {
  /** Monotonic milliseconds, on the same clock as `ArSample.timestampMs`. */
  timestampMs: number
  /** Rotates the phone's frame (x right, y top, z screen) into a world frame with z up. */
  orientation: Quaternion
  /** In g along the phone's axes, gravity included: z is +1 at rest, face up. */
  acceleration: Vector3
}

export type MotionSensorListener = {
  onSample: (sample: AttitudeSample) => void
  onUnavailable: () => void
}

export type MotionSensor = {
  /** Each start may choose a new heading zero. The delivered rate only approximates `rateHz`. */
  start: (rateHz: number, listener: MotionSensorListener) => void
  stop: () => void
}

export type ArSample = {
  timestampMs: number
  /** Meters in a right-handed world frame with y up. */
  position: Vector3
  /** Rotates the phone's frame (x right, y top, z screen) into that world frame. */
  orientation: Quaternion
  tracking: TrackingState
}

export type ArFailure = 'cameraUnavailable' | 'sessionFailed'

export type ArTrackerListener = {
  onSample: (sample: ArSample) => void
  /** The session has ended and released the camera. */
  onFailure: (failure: ArFailure) => void
}

export type ArTracker = {
  /** True where the AR runtime reports usage to its vendor, so `start` needs the user's consent. */
  requiresDisclosure: boolean
  /** Calls nothing in the AR runtime that requires the disclosure. */
  isSupported: () => Promise<boolean>
  start: (listener: ArTrackerListener) => void
  stop: () => void
}
