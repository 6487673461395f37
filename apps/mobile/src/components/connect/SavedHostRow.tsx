import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, type AccessibilityActionEvent } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useAppStore } from '../../hooks/useApplication'
import type { SavedHost } from '../../stores/hostsStore'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { StatusBadge } from '../ui/StatusBadge'
import type { HostSheetName } from './HostSheet'
import { HostSummary } from './HostSummary'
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      renderRightActions={() => <SwipeActions isRevealed={isSwiped} onSelect={openSheet} />}
    >
      <Pressable
        role="button"
        aria-label={[
          host.name,
          detail,
          host.isPaired ? badge?.label : t('connect.pair'),
          host.isFavorite && t('connect.host.favorite'),
        ]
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
        onPress={isSwiped ? undefined : onPress}
        onLongPress={() => openSheet('options')}
        style={({ pressed }) => selectStyles(styles, 'row', { pressed })}
      >
        <HostSummary
          name={host.name}
          detail={detail}
          isFavorite={host.isFavorite}
          isSwiped={isSwiped}
          accessory={host.isPaired ? badge && <StatusBadge {...badge} /> : <PairLabel />}
        />
      </Pressable>
    </Swipeable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceVariant },
}))
