import { AppRegistry } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { name as appName } from '../app.json'
import { App } from './App'
import { createApplication } from './application/createApplication'
import type { DeviceServices } from './device/DeviceServices'

export function registerApp(deviceServices: DeviceServices): void {
  const application = createApplication(deviceServices)

  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App application={application} />
      </SafeAreaProvider>
    )
  }

  AppRegistry.registerComponent(appName, () => Root)
}
