import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { StatusAnnouncer } from '../components/layout/StatusAnnouncer'
import { useApplication } from '../hooks/useApplication'
import { useWindowClass } from '../hooks/useWindowClass'
import { ConnectScreen } from '../screens/ConnectScreen'
import { MotionScreen } from '../screens/MotionScreen'
import { useColors, useIsDark } from '../theme/useColors'
import type { TabRoutes } from './routes'
import { BouncerNavigator, SettingsNavigator } from './stacks'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator<TabRoutes>()

export function AppNavigator() {
  const application = useApplication()
  const { background } = useColors()
  const isDark = useIsDark()
  const { hasSidebar } = useWindowClass()
  const navigationRef = useNavigationContainerRef<TabRoutes>()
  const [isReady, setIsReady] = useState(false)
  const hasPairedHost = application.stores.hosts.getState().savedHosts.some((host) => host.isPaired)

  useEffect(() => {
    if (!isReady) return
    return application.subscribeToNavigation((target) => {
      if (target === 'Bouncer') navigationRef.navigate('Bouncer', { screen: 'Job', pop: true })
      else navigationRef.navigate(target)
    })
  }, [application, navigationRef, isReady])

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      onReady={() => setIsReady(true)}
    >
      <StatusAnnouncer />
      <Tabs.Navigator
        initialRouteName={hasPairedHost ? 'Motion' : 'Connect'}
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Connect" component={ConnectScreen} />
        <Tabs.Screen name="Motion" component={MotionScreen} />
        <Tabs.Screen name="Bouncer" component={BouncerNavigator} />
        <Tabs.Screen name="Settings" component={SettingsNavigator} />
      </Tabs.Navigator>
    </NavigationContainer>
  )
}
