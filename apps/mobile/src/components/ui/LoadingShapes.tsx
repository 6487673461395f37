import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { ATTITUDE_AXES, type Axis } from '../../theme/axes'
import { AxisShape } from './AxisShape'

const HALF_PULSE = { duration: 450 }
const STAGGER_MS = 150

function PulsingShape({ axis, size, delayMs }: { axis: Axis; size: number; delayMs: number }) {
  const scale = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    const pulse = withSequence(withTiming(0.55, HALF_PULSE), withTiming(1, HALF_PULSE))
    scale.set(withDelay(delayMs, withRepeat(pulse, -1)))
  }, [scale, delayMs])

  return (
    <Animated.View style={pulseStyle}>
      <AxisShape axis={axis} size={size} />
    </Animated.View>
  )
}

export function LoadingShapes({ size = 14 }: { size?: number }) {
  return (
    <View aria-hidden style={[styles.row, { gap: size / 2 }]}>
      {ATTITUDE_AXES.map((axis, index) => (
        <PulsingShape key={axis} axis={axis} size={size} delayMs={index * STAGGER_MS} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
})
