import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions'
import { createPermissions } from './createPermissions'
import { setPlatform } from './testing/setPlatform'

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'))

it.each([
  ['denied', 'undetermined'],
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the checked status %s to %s', async (status, expected) => {
  check.mockResolvedValue(status)
  checkNotifications.mockResolvedValue({ status, settings: {} })

  expect(await createPermissions().check('camera')).toBe(expected)
  expect(await createPermissions().check('notifications')).toBe(expected)
})

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the request result %s to %s', async (status, expected) => {
  request.mockResolvedValue(status)
  requestNotifications.mockResolvedValue({ status, settings: {} })

  expect(await createPermissions().request('camera')).toBe(expected)
  expect(await createPermissions().request('notifications')).toBe(expected)
})

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])('on %s, requests %s', async (platform, expected) => {
  setPlatform(platform)

  await createPermissions().request('camera')

  expect(request).toHaveBeenLastCalledWith(expected)
})
