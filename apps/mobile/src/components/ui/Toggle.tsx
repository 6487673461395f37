import { OUTLINE_WIDTH } from '@levare/shared/theme'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { SHORT_TRANSITION } from '../../theme/animation'
import { createThemedStyles, selectStyles } from '../../theme/styles'

type Props = { isOn: boolean }

const THUMB_SIZE = 20
const THUMB_TRAVEL = 20
const TRACK_PADDING = 3

/** The look of a switch. The surrounding row or label is the touch target and has the role. */
export function Toggle({ isOn }: Props) {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SHORT_TRANSITION) }],
  }))

  return (
    <View style={selectStyles(styles, 'track', { trackOn: isOn })}>
      <Animated.View style={[selectStyles(styles, 'thumb', { thumbOn: isOn }), thumbStyle]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: TRACK_PADDING,
    paddingRight: TRACK_PADDING + THUMB_TRAVEL,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: THUMB_SIZE,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.textSubtle,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}))
