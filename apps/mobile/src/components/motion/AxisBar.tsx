import { OUTLINE_WIDTH } from '@levare/shared/theme'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import type { MotionReading } from '../../stores/motionStore'
import { axisAppearances, type Axis } from '../../theme/axes'
import { createThemedStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'
import { getDeflection } from './deflection'
import { INACTIVE_METER_STYLE, useLiveSources } from './useLiveSources'

type Props = { axis: Axis; reading: SharedValue<MotionReading> }

export function AxisBar({ axis, reading }: Props) {
  const styles = useStyles()
  const colors = useColors()
  const { hasAttitude, hasPosition } = useLiveSources()
  const isLive = axisAppearances[axis].isPosition ? hasPosition : hasAttitude

  // The fill is the right half of a layer scaled about its center, so a negative value mirrors it.
  const layerStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: getDeflection(reading.get(), axis) }],
  }))

  return (
    <View style={[styles.track, !isLive && INACTIVE_METER_STYLE]}>
      <Animated.View testID={`${axis}-bar`} style={[styles.layer, layerStyle]}>
        <View style={[styles.fill, { backgroundColor: colors[axisAppearances[axis].color] }]} />
      </Animated.View>
      <View style={styles.centerMark} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: colors.surfaceVariant,
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'flex-end' },
  fill: { width: '50%', height: '100%' },
  centerMark: {
    position: 'absolute',
    width: OUTLINE_WIDTH,
    height: 18,
    backgroundColor: colors.text,
  },
}))
