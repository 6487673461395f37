import type { Quaternion, Vector3 } from '../../device/motionSources'

const BLEND_START_RAD = (55 * Math.PI) / 180
const BLEND_START_COSINE = Math.cos(BLEND_START_RAD)
const BLEND_END_RAD = (80 * Math.PI) / 180
const MAX_SQUARED_NORM_ERROR = 0.1

/** Radians. Positive is top edge up, right edge down and turning right. */
type Attitude = { pitch: number; roll: number; yaw: number }

export function clampToUnit(value: number): number {
  return Math.max(-1, Math.min(1, value))
}

/** Returns the equivalent of `angle` in −π…π. */
export function wrapAngle(angle: number): number {
  return angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI))
}

/** False for a quaternion that is no rotation, including any with a non-finite component. */
export function isUnitQuaternion({ x, y, z, w }: Quaternion): boolean {
  return Math.abs(x * x + y * y + z * z + w * w - 1) <= MAX_SQUARED_NORM_ERROR
}

/** The world's up direction in the phone's frame. It equals the acceleration in g at rest. */
export function computeUpVector({ x, y, z, w }: Quaternion): Vector3 {
  return { x: 2 * (x * z - w * y), y: 2 * (y * z + w * x), z: 1 - 2 * (x * x + y * y) }
}

function blendAngles(from: number, to: number, weight: number): number {
  // Measured from `to`, because Euler roll is near ±π past upright and its sign is arbitrary there.
  return to + (1 - weight) * wrapAngle(from - to)
}

/**
 * Z-X-Y Euler angles keep the axes independent but flip near upright. Swing-twist angles are
 * continuous but leak roll into yaw. The result blends from the former to the latter as the phone
 * approaches upright, which leaves face down as the only singularity.
 */
export function computeAttitude(
  orientation: Quaternion,
  up: Vector3 = computeUpVector(orientation),
): Attitude {
  const { x, y, z, w } = orientation
  const pitch = Math.asin(clampToUnit(up.y))
  const roll = Math.atan2(-up.x, up.z)
  const yaw = -Math.atan2(2 * (w * z - x * y), 1 - 2 * (x * x + z * z))

  // The weight below would be 0.
  if (up.z >= BLEND_START_COSINE) return { pitch, roll, yaw }

  const tilt = Math.acos(clampToUnit(up.z))
  const tiltDirection = Math.atan2(-up.x, up.y)
  const swingPitch = tilt * Math.cos(tiltDirection)
  const weight = clampToUnit(
    (Math.abs(swingPitch) - BLEND_START_RAD) / (BLEND_END_RAD - BLEND_START_RAD),
  )
  if (weight <= 0) return { pitch, roll, yaw }

  return {
    pitch: blendAngles(pitch, swingPitch, weight),
    roll: blendAngles(roll, tilt * Math.sin(tiltDirection), weight),
    yaw: blendAngles(yaw, -2 * Math.atan2(z, w), weight),
  }
}
