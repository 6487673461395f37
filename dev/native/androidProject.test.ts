import { darkColors, lightColors } from '@levare/shared/theme'
import { ANDROID_SOURCE_DIRECTORY, readAndroidManifest, readFile } from './testing/nativeFiles'

const manifest = readAndroidManifest()

it.each([
  ['discovery', 'CHANGE_WIFI_MULTICAST_STATE'],
  ['AR', 'CAMERA'],
  ['notifications', 'POST_NOTIFICATIONS'],
  ['the foreground service', 'FOREGROUND_SERVICE_CONNECTED_DEVICE'],
  ['the wake and Wi-Fi locks', 'WAKE_LOCK'],
])('declares the permission for %s', (_feature, permission) => {
  expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${permission}` })
})

it("overrides the type of notifee's foreground service", () => {
  expect(manifest.application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'connectedDevice',
    replace: 'android:foregroundServiceType',
  })
})

it('allows ws:// in release builds', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('true')
})

it.each([
  ['values', lightColors.background],
  ['values-night', darkColors.background],
])("launches on the theme's background in %s", (directory, color) => {
  const colors = readFile(`${ANDROID_SOURCE_DIRECTORY}/res/${directory}/colors.xml`)

  expect(colors).toContain(`<color name="window_background">${color}</color>`)
})
