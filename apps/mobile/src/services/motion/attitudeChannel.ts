import type { SensorValues } from '@levare/shared/protocol'
import type { AttitudeSample } from '../../device/motionSources'
import {
  clampToUnit,
  computeAttitude,
  computeUpVector,
  isUnitQuaternion,
  wrapAngle,
} from './attitude'
import { smoothValue } from './smoothing'

const TILT_RANGE_RAD = Math.PI / 2
const YAW_RANGE_RAD = Math.PI
// Beyond the range of any phone's accelerometer.
const MAX_ACCELERATION_G = 64

function removeGravity(acceleration: number, gravity: number): number {
  return Math.abs(acceleration) <= MAX_ACCELERATION_G ? acceleration - gravity : 0
}

/** Turns attitude samples into the `sensor` values of a frame. */
export function createAttitudeChannel() {
  const raw: SensorValues = { pitch: 0, roll: 0, yaw: 0, ax: 0, ay: 0, az: 0 }
  const smoothed: SensorValues = { ...raw }
  let isFilterSeeded = false
  let previousHeading: number | null = null
  let unwrappedYaw = 0

  /** Returns false, and changes nothing, for a sample without a valid orientation. */
  function addSample({ orientation, acceleration }: AttitudeSample): boolean {
    if (!isUnitQuaternion(orientation)) return false

    const up = computeUpVector(orientation)
    const { pitch, roll, yaw: heading } = computeAttitude(orientation, up)
    unwrappedYaw += wrapAngle(heading - (previousHeading ?? heading))
    previousHeading = heading

    raw.pitch = clampToUnit(pitch / TILT_RANGE_RAD)
    raw.roll = clampToUnit(roll / TILT_RANGE_RAD)
    raw.yaw = clampToUnit(unwrappedYaw / YAW_RANGE_RAD)
    raw.ax = removeGravity(acceleration.x, up.x)
    raw.ay = removeGravity(acceleration.y, up.y)
    raw.az = removeGravity(acceleration.z, up.z)
    return true
  }

  /** Advances the filter by one frame. The next call overwrites the returned object. */
  function advanceFilter(smoothing: number): SensorValues {
    const factor = isFilterSeeded ? smoothing : 0
    isFilterSeeded = true
    smoothed.pitch = smoothValue(smoothed.pitch, raw.pitch, factor)
    smoothed.roll = smoothValue(smoothed.roll, raw.roll, factor)
    smoothed.yaw = smoothValue(smoothed.yaw, raw.yaw, factor)
    smoothed.ax = smoothValue(smoothed.ax, raw.ax, factor)
    smoothed.ay = smoothValue(smoothed.ay, raw.ay, factor)
    smoothed.az = smoothValue(smoothed.az, raw.az, factor)
    return smoothed
  }

  function recenterOrigin() {
    unwrappedYaw = 0
    smoothed.yaw = 0
  }

  /** The next sample sets the origin and seeds the filter. */
  function reset() {
    recenterOrigin()
    previousHeading = null
    isFilterSeeded = false
  }

  return { addSample, advanceFilter, recenterOrigin, reset }
}
