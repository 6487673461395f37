import type { DeviceServices } from '../device/DeviceServices'
import { createI18n } from '../i18n/createI18n'
import { createServices } from '../services/createServices'
import { createStores } from '../stores/createStores'
import type { Application } from './Application'
import { startHapticFeedback } from './hapticFeedback'
import { startLifecycle } from './lifecycle'
import { createNavigationRequests } from './navigationRequests'

/** Builds and starts the app outside React, so that a bounce is monitored without a mounted screen. */
export function createApplication(deviceServices: DeviceServices): Application {
  const { notifications, lowLatencyWifi } = deviceServices
  const i18n = createI18n()
  const services = createServices(deviceServices, i18n)
  const stores = createStores(services)
  const { requestNavigation, subscribeToNavigation } = createNavigationRequests()

  const unsubscribeFromPress = notifications.subscribeToPress(() => requestNavigation('Bouncer'))
  services.connection.state.subscribe(
    ({ lastError }) => lastError,
    (lastError) => {
      if (lastError === 'tokenRefused') requestNavigation('Connect')
    },
  )
  services.streaming.state.subscribe(
    ({ streamingStatus }) => streamingStatus === 'streaming',
    (isStreaming) => lowLatencyWifi.setHeld(isStreaming),
  )
  startHapticFeedback(deviceServices, services)
  const lifecycle = startLifecycle(deviceServices, services, i18n)

  function dispose() {
    unsubscribeFromPress()
    lifecycle.dispose()
  }

  return { stores, i18n, ready: lifecycle.ready, subscribeToNavigation, dispose }
}
