import type { i18n as I18n } from 'i18next'
import type { DeviceServices } from '../device/DeviceServices'
import { resolveLanguageTag } from '../i18n/createI18n'
import type { Services } from '../services/createServices'

/** Starts the services at launch, follows the app between foreground and background, and ends them. */
export function startLifecycle(device: DeviceServices, services: Services, i18n: I18n) {
  const { appState, keepAwake, systemLocale } = device
  const { preferences, consent, hosts, hostBrowser, hostCoordinator, connection } = services
  const unsubscribeFunctions: (() => void)[] = []
  let isDisposed = false

  function applyLanguage() {
    const tag = resolveLanguageTag(preferences.getValue().locale, systemLocale.getLanguageTags())
    if (tag !== i18n.language) void i18n.changeLanguage(tag)
  }

  function applyKeepAwake() {
    keepAwake.setHeld(preferences.getValue().keepAwake && appState.isForeground())
  }

  /** These can change in the system settings or the app store, and no event reports it. */
  function checkCapabilities() {
    return Promise.all([
      services.permissionTracker.checkPermissions(),
      services.modeSelector.checkArSupport(),
    ])
  }

  function startForegroundServices() {
    applyKeepAwake()
    hostBrowser.startDiscovery()
    services.motionEngine.setSuspended(false)
  }

  /** The connection stays open for bounce status. */
  function stopForegroundServices() {
    services.streaming.stopStreaming()
    services.motionEngine.setSuspended(true)
    hostBrowser.stopDiscovery()
    keepAwake.setHeld(false)
  }

  function handleAppState(isForeground: boolean) {
    if (!isForeground) return stopForegroundServices()

    applyLanguage()
    void checkCapabilities()
    connection.handleForeground()
    services.backgroundTaskHolder.updateTask()
    startForegroundServices()
  }

  async function launchServices() {
    await Promise.all([preferences.loadValue(), consent.loadValue(), hosts.loadValue()])
    await checkCapabilities()
    if (isDisposed) return

    unsubscribeFunctions.push(
      appState.subscribe(handleAppState),
      preferences.state.subscribe(({ value }) => value.locale, applyLanguage),
      preferences.state.subscribe(({ value }) => value.keepAwake, applyKeepAwake),
      // The host list loads late if the first read failed and the user retries.
      hosts.state.subscribe(({ isLoaded }) => isLoaded, hostCoordinator.connectToPreferredHost),
    )
    applyLanguage()
    hostCoordinator.connectToPreferredHost()
    if (appState.isForeground()) startForegroundServices()
  }

  function dispose() {
    isDisposed = true
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    stopForegroundServices()
    services.pairing.closePairing()
    connection.disconnect()
  }

  return { ready: launchServices(), dispose }
}
