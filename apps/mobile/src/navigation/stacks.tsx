import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { BouncerScreen } from '../screens/BouncerScreen'
import { LicensesScreen } from '../screens/LicensesScreen'
import { OutputFilesScreen } from '../screens/OutputFilesScreen'
import { RoutingMapScreen } from '../screens/RoutingMapScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import type { BouncerRoutes, SettingsRoutes } from './routes'

const BouncerStack = createNativeStackNavigator<BouncerRoutes>()
const SettingsStack = createNativeStackNavigator<SettingsRoutes>()

export function BouncerNavigator() {
  return (
    <BouncerStack.Navigator screenOptions={{ headerShown: false }}>
      <BouncerStack.Screen name="Job" component={BouncerScreen} />
      <BouncerStack.Screen name="RoutingMap" component={RoutingMapScreen} />
      <BouncerStack.Screen name="OutputFiles" component={OutputFilesScreen} />
    </BouncerStack.Navigator>
  )
}

export function SettingsNavigator() {
  return (
    <SettingsStack.Navigator screenOptions={{ headerShown: false }}>
      <SettingsStack.Screen name="Preferences" component={SettingsScreen} />
      <SettingsStack.Screen name="Licenses" component={LicensesScreen} />
    </SettingsStack.Navigator>
  )
}
