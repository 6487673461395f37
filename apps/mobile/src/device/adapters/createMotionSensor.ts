import { Platform } from 'react-native'
import {
  accelerometer,
  orientation,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors'
import { withLatestFrom, type Subscription } from 'rxjs'
import type { MotionSensor, Vector3 } from '../motionSources'
import { getMonotonicTimeMs } from './getMonotonicTimeMs'

const STANDARD_GRAVITY_M_PER_S2 = 9.80665

export function createMotionSensor(): MotionSensor {
  let subscription: Subscription | undefined

  return {
    start(rateHz, listener) {
      // Android applies an interval only when the sensor is subscribed to again.
      subscription?.unsubscribe()
      const intervalMs = 1000 / rateHz
      setUpdateIntervalForType(SensorTypes.orientation, intervalMs)
      setUpdateIntervalForType(SensorTypes.accelerometer, intervalMs)

      subscription = orientation.pipe(withLatestFrom(accelerometer)).subscribe({
        next: ([{ qx, qy, qz, qw }, acceleration]) =>
          listener.onSample({
            timestampMs: getMonotonicTimeMs(),
            orientation: { x: qx, y: qy, z: qz, w: qw },
            acceleration: normalizeAcceleration(acceleration),
          }),
        error: () => listener.onUnavailable(),
      })
    },
    stop: () => subscription?.unsubscribe(),
  }
}

/** At rest and face up, z is −1 on iOS and +9.81 on Android. Both become +1. */
function normalizeAcceleration({ x, y, z }: Vector3): Vector3 {
  const scale = Platform.OS === 'ios' ? -1 : 1 / STANDARD_GRAVITY_M_PER_S2
  return { x: x * scale, y: y * scale, z: z * scale }
}
