/**
 * Resets the module registry and runs notifee's JavaScript, validators included, on a fake native
 * module. notifee reads the platform at import, so load the adapter after this call.
 */
export function loadNotifee(platform: 'ios' | 'android', languageTag = 'en') {
  jest.resetModules()
  jest.doMock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag }) }))
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native')
  Platform.OS = platform

  const headlessTasks = new Map()
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((taskName, getTask) => headlessTasks.set(taskName, getTask))

  const displayed = new Map()
  const nativeNotifee = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    stopForegroundService: jest.fn(async () => {}),
    displayNotification: jest.fn(async (notification) =>
      displayed.set(notification.id, notification),
    ),
    getDisplayedNotifications: async () =>
      [...displayed].map(([id, notification]) => ({ id, notification })),
    cancelNotification: async (id: string) => displayed.delete(id),
    cancelAllNotificationsWithIds: async (ids: string[]) =>
      ids.forEach((id) => displayed.delete(id)),
  }
  NativeModules.NotifeeApiModule = nativeNotifee

  return {
    nativeNotifee,
    displayed,
    emitEvent: (event: object) => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runHeadlessTask: (taskName: string, data: object) => headlessTasks.get(taskName)()(data),
  }
}
