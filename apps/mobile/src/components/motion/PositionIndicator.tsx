import { OUTLINE_WIDTH, radii } from '@levare/shared/theme'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import type { MotionReading } from '../../stores/motionStore'
import { createThemedStyles } from '../../theme/styles'
import { getDeflection } from './deflection'

type Props = { size: number; reading: SharedValue<MotionReading> }

/** The field is as large as the attitude indicator's disc beside it. */
const FIELD_RATIO = 0.8
const TRAVEL_RATIO = 0.34
const DEPTH_SCALE_RANGE = 0.6

export function PositionIndicator({ size, reading }: Props) {
  const styles = useStyles()
  const travel = size * TRAVEL_RATIO

  const xLineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getDeflection(reading.get(), 'x') * travel }],
  }))
  const yLineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -getDeflection(reading.get(), 'y') * travel }],
  }))
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getDeflection(reading.get(), 'x') * travel },
      { translateY: -getDeflection(reading.get(), 'y') * travel },
      { scale: 1 + getDeflection(reading.get(), 'z') * DEPTH_SCALE_RANGE },
    ],
  }))

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <View
        style={[
          styles.centered,
          styles.field,
          { width: size * FIELD_RATIO, height: size * FIELD_RATIO },
        ]}
      >
        <View style={styles.quarterColumns} />
        <View style={styles.quarterRows} />
        <View style={styles.centerColumn} />
        <View style={styles.centerRow} />
        <Animated.View style={[styles.xLine, xLineStyle]} />
        <Animated.View style={[styles.yLine, yLineStyle]} />
        <Animated.View style={[styles.marker, { borderRadius: size }, markerStyle]} />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  field: {
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  quarterColumns: {
    position: 'absolute',
    width: '50%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  quarterRows: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  centerColumn: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: colors.textSubtle,
  },
  centerRow: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.textSubtle },
  xLine: {
    position: 'absolute',
    width: OUTLINE_WIDTH,
    height: '100%',
    backgroundColor: colors.danger,
  },
  yLine: {
    position: 'absolute',
    width: '100%',
    height: OUTLINE_WIDTH,
    backgroundColor: colors.primary,
  },
  marker: {
    width: '18%',
    height: '18%',
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.warning,
  },
}))
