import { MIN_TOUCH_TARGET, OUTLINE_WIDTH } from '@levare/shared/theme'
import { useState } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import { clamp } from 'react-native-reanimated'
import { createThemedStyles, selectStyles } from '../../theme/styles'

type Props = {
  label: string
  /** From 0 to `maximum`, in multiples of `step`. */
  value: number
  valueText: string
  maximum: number
  step: number
  onChange: (value: number) => void
}

const THUMB_SIZE = 26
const DRAG_THRESHOLD = 4

export function Slider({ label, value, valueText, maximum, step, onChange }: Props) {
  const styles = useStyles()
  const [thumbTravel, setThumbTravel] = useState(0)
  const [isDragging, setIsDragging] = useState(false)

  function changeValue(rawValue: number) {
    // Dividing by the inverse of `step` gives 0.15 where multiplying gives 0.15000000000000002.
    const nextValue = Math.round(clamp(rawValue, 0, maximum) / step) / (1 / step)
    if (nextValue !== value) onChange(nextValue)
  }

  function moveThumb({ x }: { x: number }) {
    changeValue(((x - THUMB_SIZE / 2) / thumbTravel) * maximum)
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => setIsDragging(true),
    onUpdate: moveThumb,
    onFinalize: () => setIsDragging(false),
  })
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: moveThumb })
  const gesture = useCompetingGestures(panGesture, tapGesture)
  const thumbOffset = (value / maximum) * thumbTravel

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(maximum / step)}
        aria-valuenow={Math.round(value / step)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={({ nativeEvent }) => setThumbTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View
          style={[
            selectStyles(styles, 'thumb', { thumbDragged: isDragging }),
            { left: thumbOffset },
          ]}
        />
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 6, backgroundColor: colors.divider },
  fill: { height: '100%', backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: THUMB_SIZE / 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  thumbDragged: { backgroundColor: colors.primary },
}))
