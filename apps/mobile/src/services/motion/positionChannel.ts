import type { ArValues } from '@levare/shared/protocol'
import type { ArSample, Quaternion, Vector3 } from '../../device/motionSources'
import { computeAttitude, isUnitQuaternion } from './attitude'
import { smoothValue } from './smoothing'

// No hand moves this far in one camera frame, so a longer step is the tracker correcting its map.
const MAX_STEP_METERS = 0.25

/** The phone's yaw, for an `orientation` in the AR world frame. */
function computeHeading({ x, y, z, w }: Quaternion): number {
  // A quarter turn about x converts the y-up AR frame into the z-up frame of `computeAttitude`.
  const scale = Math.SQRT1_2
  return computeAttitude({
    x: scale * (x + w),
    y: scale * (y - z),
    z: scale * (z + y),
    w: scale * (w - x),
  }).yaw
}

function hasValidPose({ position, orientation }: ArSample): boolean {
  return Number.isFinite(position.x + position.y + position.z) && isUnitQuaternion(orientation)
}

/** Turns AR samples into the `ar` values of a frame. */
export function createPositionChannel() {
  const raw: Vector3 = { x: 0, y: 0, z: 0 }
  const smoothed: ArValues = { ...raw, tracking: 'none' }
  let lastTrackedSample: ArSample | null = null
  let headingSine = 0
  let headingCosine = 1

  function setHeading(orientation: Quaternion) {
    const heading = computeHeading(orientation)
    headingSine = Math.sin(heading)
    headingCosine = Math.cos(heading)
  }

  function addStep(from: Vector3, to: Vector3) {
    const stepX = to.x - from.x
    const stepY = to.y - from.y
    const stepZ = to.z - from.z
    if (Math.hypot(stepX, stepY, stepZ) > MAX_STEP_METERS) return

    raw.x += stepX * headingCosine + stepZ * headingSine
    raw.y += stepY
    raw.z += stepZ * headingCosine - stepX * headingSine
  }

  function addSample(sample: ArSample) {
    smoothed.tracking = sample.tracking
    if (sample.tracking !== 'normal' || !hasValidPose(sample)) return

    if (lastTrackedSample) addStep(lastTrackedSample.position, sample.position)
    else setHeading(sample.orientation)
    lastTrackedSample = sample
  }

  /** Advances the filter by one frame. The next call overwrites the returned object. */
  function advanceFilter(smoothing: number): ArValues {
    smoothed.x = smoothValue(smoothed.x, raw.x, smoothing)
    smoothed.y = smoothValue(smoothed.y, raw.y, smoothing)
    smoothed.z = smoothValue(smoothed.z, raw.z, smoothing)
    return smoothed
  }

  function recenterOrigin() {
    Object.assign(raw, { x: 0, y: 0, z: 0 })
    Object.assign(smoothed, raw)
    // Without tracking the current pose is unknown, so the next tracked sample sets the origin.
    if (smoothed.tracking !== 'normal') lastTrackedSample = null
    if (lastTrackedSample) setHeading(lastTrackedSample.orientation)
  }

  function endTracking() {
    smoothed.tracking = 'none'
  }

  function reset() {
    endTracking()
    recenterOrigin()
  }

  return { addSample, advanceFilter, recenterOrigin, endTracking, reset }
}
