import type { MotionMode } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import type { MotionReading } from '../../stores/motionStore'
import { selectStyles } from '../../theme/styles'
import { AttitudeIndicator } from './AttitudeIndicator'
import { PositionIndicator } from './PositionIndicator'
import { INACTIVE_METER_STYLE, useLiveSources } from './useLiveSources'

type Props = { mode: MotionMode; reading: SharedValue<MotionReading> }

/** Below this size the indicators are omitted, which leaves the room to the bars and CC values. */
const MIN_SIZE = 48
const MAX_SIZE = 480
const BOTTOM_MARGIN = spacing.md

/** Takes the height that the rest of the screen leaves, and fits the mode's indicators into it. */
export function Indicators({ mode, reading }: Props) {
  const { hasAttitude, hasPosition } = useLiveSources()
  const [bounds, setBounds] = useState({ width: 0, height: 0 })
  const indicatorCount = mode === 'combo' ? 2 : 1
  const isStacked = bounds.height > bounds.width
  const longSide = Math.max(bounds.width, bounds.height)
  const size = Math.floor(
    Math.min(bounds.width, bounds.height, longSide / indicatorCount, MAX_SIZE),
  )

  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width, height: layout.height - BOTTOM_MARGIN })
      }
    >
      {size >= MIN_SIZE && (
        <View style={selectStyles(styles, 'group', { stacked: isStacked })}>
          {mode !== 'ar' && (
            <View style={!hasAttitude && INACTIVE_METER_STYLE}>
              <AttitudeIndicator size={size} reading={reading} />
            </View>
          )}
          {mode !== 'sensor' && (
            <View style={!hasPosition && INACTIVE_METER_STYLE}>
              <PositionIndicator size={size} reading={reading} />
            </View>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // For one frame after a resize, the indicators still have their previous size.
  area: { flexGrow: 1, overflow: 'hidden' },
  // Out of flow, so that the indicators' size never feeds back into the measured height.
  group: {
    position: 'absolute',
    inset: 0,
    paddingBottom: BOTTOM_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  stacked: { flexDirection: 'column' },
})
