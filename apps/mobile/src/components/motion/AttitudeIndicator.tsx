import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import type { MotionReading } from '../../stores/motionStore'
import { createThemedStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'
import { AttitudeScale, DISC_RADIUS_PERCENT } from './AttitudeScale'

type Props = { size: number; reading: SharedValue<MotionReading> }

/** Full pitch or roll moves its shape by this share of the radius, which keeps the horizon in view. */
const TRAVEL_RATIO = 0.8

export function AttitudeIndicator({ size, reading }: Props) {
  const styles = useStyles()
  const colors = useColors()
  const radius = (size * DISC_RADIUS_PERCENT) / 100
  const travel = radius * TRAVEL_RATIO

  const horizonStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${reading.get().roll * 90}deg` },
      { translateY: -reading.get().pitch * travel },
    ],
  }))
  const squareStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: reading.get().roll * travel }],
  }))
  const rimStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${reading.get().yaw * 180}deg` }],
  }))

  return (
    <View style={[styles.indicator, { width: size, height: size }]}>
      <View style={[styles.disc, { width: 2 * radius, height: 2 * radius, borderRadius: radius }]}>
        <Animated.View style={[StyleSheet.absoluteFill, horizonStyle]}>
          <View style={styles.ground} />
          <Animated.View style={[styles.square, squareStyle]} />
        </Animated.View>
      </View>
      <AttitudeScale size={size} />
      <Animated.View style={[StyleSheet.absoluteFill, rimStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d="M45.5 1h9L50 9.5z"
            fill={colors.warning}
            stroke={colors.text}
            strokeWidth={0.7}
          />
        </Svg>
      </Animated.View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { overflow: 'hidden', backgroundColor: colors.surface },
  ground: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: '100%',
    backgroundColor: colors.primary,
  },
  square: {
    position: 'absolute',
    bottom: '50%',
    left: '42.5%',
    width: '15%',
    height: '15%',
    backgroundColor: colors.danger,
  },
}))
