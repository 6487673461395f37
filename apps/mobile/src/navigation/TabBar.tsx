import { OUTLINE_WIDTH, spacing } from '@levare/shared/theme'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'
import { Logo } from '../components/ui/Logo'
import { Text } from '../components/ui/Text'
import { useWindowClass } from '../hooks/useWindowClass'
import { createThemedStyles } from '../theme/styles'
import type { TabRoutes } from './routes'
import { TabButton } from './TabButton'

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  const { hasSidebar } = useWindowClass()

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tabName={route.name as keyof TabRoutes}
      isSelected={index === state.index}
      isInSidebar={hasSidebar}
      onPress={() => {
        // The selected tab's stack pops to its first screen on this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
        navigation.navigate(route.name)
      }}
    />
  ))

  if (!hasSidebar) {
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabButtons}
      </View>
    )
  }
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="heading">Levare</Text>
      </View>
      <View role="tablist" style={styles.sidebarTabs}>
        {tabButtons}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  sidebar: {
    minWidth: 208,
    paddingHorizontal: spacing.md,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  sidebarTabs: { gap: spacing.xs },
}))
