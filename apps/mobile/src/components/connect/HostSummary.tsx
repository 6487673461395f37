import { radii, spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useWindowClass } from '../../hooks/useWindowClass'
import { SHORT_TRANSITION } from '../../theme/animation'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Icon } from '../ui/Icon'
import { MonitorIcon, StarIcon } from '../ui/icons'
import { ROW_INSET } from '../ui/ListRow'
import { Text } from '../ui/Text'
import { SWIPE_ACTIONS_WIDTH } from './SwipeActions'

type Props = {
  name: string
  detail: string
  isFavorite?: boolean
  isSwiped?: boolean
  accessory: ReactNode
}

const ICON_TILE_SIZE = 40

/** The content of a host row. The accessory moves below a name that leaves it no room. */
export function HostSummary({ name, detail, isFavorite, isSwiped = false, accessory }: Props) {
  const styles = useStyles()
  const hasIcon = !useWindowClass().isNarrow

  // Moves against the swipe, so that the name stays in view beside the actions that apply to it.
  const swipedOffset = SWIPE_ACTIONS_WIDTH - (hasIcon ? ICON_TILE_SIZE + ROW_INSET : 0)
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isSwiped ? swipedOffset : 0, SHORT_TRANSITION) }],
  }))

  return (
    <Animated.View style={[styles.row, swipeStyle]}>
      {hasIcon && (
        <View style={styles.iconTile}>
          <Icon icon={MonitorIcon} size={22} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="bodyEmphasis" style={styles.name}>
              {name}
            </Text>
            {isFavorite && <Icon icon={StarIcon} size={14} />}
          </View>
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        </View>
        <View style={selectStyles(styles, 'accessory', { hidden: isSwiped })}>{accessory}</View>
      </View>
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_INSET,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { maxWidth: '100%' },
  accessory: { maxWidth: '100%' },
  hidden: { opacity: 0 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}))
