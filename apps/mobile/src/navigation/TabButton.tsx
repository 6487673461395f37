import { isRunningPhase } from '@levare/shared/protocol'
import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'
import { Icon } from '../components/ui/Icon'
import { AudioLinesIcon, Rotate3dIcon, SettingsIcon, WifiIcon } from '../components/ui/icons'
import { Text } from '../components/ui/Text'
import { useAppStore } from '../hooks/useApplication'
import { createThemedStyles, selectStyles } from '../theme/styles'
import type { TabRoutes } from './routes'

type Props = {
  tabName: keyof TabRoutes
  isSelected: boolean
  isInSidebar: boolean
  onPress: () => void
}

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const TAB_ICONS = {
  Connect: WifiIcon,
  Motion: Rotate3dIcon,
  Bouncer: AudioLinesIcon,
  Settings: SettingsIcon,
}

/** What continues on this tab while another one is shown. */
function useTabActivity(tabName: keyof TabRoutes) {
  const isStreaming = useAppStore('motion', (state) => state.streamingStatus === 'streaming')
  const isJobRunning = useAppStore('bounce', (state) => isRunningPhase(state.job?.phase))

  if (tabName === 'Motion' && isStreaming) return 'streaming'
  if (tabName === 'Bouncer' && isJobRunning) return 'jobRunning'
  return null
}

export function TabButton({ tabName, isSelected, isInSidebar, onPress }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const activity = useTabActivity(tabName)
  const label = t(`common.tabs.${tabName}`)
  const color = isSelected ? 'primary' : 'textSubtle'

  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={activity ? t(`common.tabActivities.${activity}`, { label }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) =>
        selectStyles(styles, isInSidebar ? 'sidebarTab' : 'bottomTab', {
          outlined: isInSidebar && isSelected,
          pressed,
        })
      }
    >
      <View>
        <Icon icon={TAB_ICONS[tabName]} color={color} size={24} />
        {activity && !isInSidebar && <View style={[styles.activityBadge, styles.onIcon]} />}
      </View>
      <Text variant={isInSidebar ? 'control' : 'tabLabel'} color={color}>
        {label}
      </Text>
      {activity && isInSidebar && <View style={[styles.activityBadge, styles.trailing]} />}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Tabs are equally wide, except that a long label takes the room that it needs.
  bottomTab: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
  sidebarTab: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.surface,
  },
  outlined: { borderColor: colors.outline, backgroundColor: colors.background },
  pressed: { opacity: 0.6 },
  activityBadge: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
  onIcon: { top: -2, right: -11 },
  trailing: { right: spacing.md },
}))
