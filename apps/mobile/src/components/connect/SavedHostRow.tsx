import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View, type AccessibilityActionEvent } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAppStore } from '../../hooks/useApplication'
import type { SavedHost } from '../../stores/hostsStore'
import { SHORT_TRANSITION } from '../../theme/animation'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { StatusBadge } from '../ui/StatusBadge'
import type { HostSheetName } from './HostSheet'
import { HOST_NAME_OFFSET, HostSummary } from './HostSummary'
import { PairLabel } from './PairLabel'
import { SwipeActions } from './SwipeActions'
import { useSavedHostStatus } from './useSavedHostStatus'

type Props = {
  host: SavedHost
  onPress: () => void
  onOpenSheet: (sheetName: HostSheetName) => void
}

export function SavedHostRow({ host, onPress, onOpenSheet }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { detail, badge } = useSavedHostStatus(host)
  const toggleFavorite = useAppStore('hosts', (state) => state.toggleFavorite)
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isSwiped, setIsSwiped] = useState(false)
  const [actionsWidth, setActionsWidth] = useState(0)

  // Keeps the name in view beside the actions that apply to it.
  const summaryStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isSwiped ? actionsWidth - HOST_NAME_OFFSET : 0, SHORT_TRANSITION) },
    ],
  }))

  function openSheet(sheetName: HostSheetName) {
    swipeableRef.current?.close()
    onOpenSheet(sheetName)
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'favorite') toggleFavorite(host.id)
    if (actionName === 'rename' || actionName === 'forget') openSheet(actionName)
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <SwipeActions isRevealed={isSwiped} onSelect={openSheet} onMeasure={setActionsWidth} />
      )}
    >
      <Pressable
        role="button"
        aria-label={[host.name, host.isFavorite && t('connect.host.favorite'), badge?.label, detail]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[
          {
            name: 'favorite',
            label: t(
              host.isFavorite ? 'connect.actions.removeFavorite' : 'connect.actions.addFavorite',
            ),
          },
          { name: 'rename', label: t('connect.actions.rename') },
          { name: 'forget', label: t('connect.actions.forget') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        onLongPress={() => openSheet('options')}
        style={({ pressed }) => selectStyles(styles, 'row', { pressed })}
      >
        <Animated.View style={summaryStyle}>
          <HostSummary
            name={host.name}
            detail={detail}
            isFavorite={host.isFavorite}
            accessory={
              <View style={selectStyles(styles, 'accessory', { hidden: isSwiped })}>
                {badge && <StatusBadge {...badge} />}
                {!host.isPaired && <PairLabel />}
              </View>
            }
          />
        </Animated.View>
      </Pressable>
    </Swipeable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceVariant },
  accessory: { maxWidth: '100%' },
  hidden: { opacity: 0 },
}))
