import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import type { Axis } from '../../theme/axes'
import { AxisShape } from '../ui/AxisShape'

type Shape = {
  axis: Axis
  size: number
  rotationDegrees: number
  phaseOffset: number
  style: ViewStyle
}

const SHAPES: Shape[] = [
  {
    axis: 'pitch',
    size: 330,
    rotationDegrees: 0,
    phaseOffset: 0,
    style: { top: -100, right: -130, opacity: 0.13 },
  },
  {
    axis: 'roll',
    size: 150,
    rotationDegrees: -18,
    phaseOffset: 0.33,
    style: { top: 140, left: -64, opacity: 0.12 },
  },
  {
    axis: 'yaw',
    size: 240,
    rotationDegrees: 12,
    phaseOffset: 0.66,
    style: { bottom: -20, right: -60, opacity: 0.2 },
  },
]

const DRIFT_CYCLE = { duration: 24_000, easing: Easing.linear }
const DRIFT_RADIUS = 12
const DRIFT_DEGREES = 5

function DriftingShape({ shape, phase }: { shape: Shape; phase: SharedValue<number> }) {
  const { phaseOffset, rotationDegrees } = shape
  const driftStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * (phase.get() + phaseOffset)
    return {
      transform: [
        { translateX: DRIFT_RADIUS * Math.cos(angle) },
        { translateY: DRIFT_RADIUS * Math.sin(angle) },
        { rotate: `${rotationDegrees + DRIFT_DEGREES * Math.sin(angle)}deg` },
      ],
    }
  })

  return (
    <Animated.View style={[styles.shape, shape.style, driftStyle]}>
      <AxisShape axis={shape.axis} size={shape.size} />
    </Animated.View>
  )
}

export function DriftingShapes() {
  const phase = useSharedValue(0)

  useFocusEffect(
    useCallback(() => {
      phase.set(withRepeat(withTiming(phase.get() + 1, DRIFT_CYCLE), -1))
      return () => cancelAnimation(phase)
    }, [phase]),
  )

  return (
    <View aria-hidden style={styles.backdrop}>
      {SHAPES.map((shape) => (
        <DriftingShape key={shape.axis} shape={shape} phase={phase} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  shape: { position: 'absolute' },
})
