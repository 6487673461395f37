import { clamp } from 'react-native-reanimated'
import type { MotionReading } from '../../stores/motionStore'
import { axisAppearances, type Axis } from '../../theme/axes'

const POSITION_FULL_SCALE_METERS = 0.5

/** How far the meter of `axis` is from its center, from −1 to 1. */
export function getDeflection(reading: MotionReading, axis: Axis): number {
  'worklet'
  const fullScale = axisAppearances[axis].isPosition ? POSITION_FULL_SCALE_METERS : 1
  return clamp(reading[axis] / fullScale, -1, 1)
}
