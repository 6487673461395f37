import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native'

export type BouncerRoutes = { Job: undefined; RoutingMap: undefined; OutputFiles: undefined }

export type SettingsRoutes = { Preferences: undefined; Licenses: undefined }

export type TabRoutes = {
  Connect: undefined
  Motion: undefined
  Bouncer: NavigatorScreenParams<BouncerRoutes> | undefined
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined
}

export function useAppNavigation() {
  return useNavigation<NavigationProp<TabRoutes & BouncerRoutes & SettingsRoutes>>()
}
