import type { AttitudeSample, Quaternion } from '@levare/mobile/src/device/motionSources'
import { computeUpVector } from '@levare/mobile/src/services/motion/attitude'

/** Z-X-Y Euler angles in degrees. Positive is top edge up, right edge down and turning right. */
export type Pose = { pitch: number; roll: number; yaw: number }

export function createRotation(axis: 'x' | 'y' | 'z', degrees: number): Quaternion {
  const halfAngle = (degrees * Math.PI) / 360
  return { x: 0, y: 0, z: 0, w: Math.cos(halfAngle), [axis]: Math.sin(halfAngle) }
}

export function multiplyQuaternions(left: Quaternion, right: Quaternion): Quaternion {
  return {
    x: left.w * right.x + left.x * right.w + left.y * right.z - left.z * right.y,
    y: left.w * right.y - left.x * right.z + left.y * right.w + left.z * right.x,
    z: left.w * right.z + left.x * right.y - left.y * right.x + left.z * right.w,
    w: left.w * right.w - left.x * right.x - left.y * right.y - left.z * right.z,
  }
}

export function createOrientation({ pitch = 0, roll = 0, yaw = 0 }: Partial<Pose>): Quaternion {
  const tilt = multiplyQuaternions(createRotation('x', pitch), createRotation('y', roll))
  return multiplyQuaternions(createRotation('z', -yaw), tilt)
}

/** The sample of a phone at rest in `pose`. */
export function createAttitudeSample(pose: Partial<Pose>, timestampMs: number): AttitudeSample {
  const orientation = createOrientation(pose)
  return { timestampMs, orientation, acceleration: computeUpVector(orientation) }
}

/** A sine wave in −1…1, for automatic movement. */
export function computeOscillation(timestampMs: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * timestampMs) / periodMs)
}
