import { createTokenStorage } from './createTokenStorage'

const mockEntries = new Map()

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: async (username, password, { service, storage }) => {
    mockEntries.set(service, { service, username, password, storage })
    return { service, storage }
  },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  getAllGenericPasswordServices: async () => [...mockEntries.keys()],
}))

const storage = createTokenStorage()

beforeEach(() => mockEntries.clear())

it('returns null for a host without a token', async () => {
  expect(await storage.getToken('host-a')).toBeNull()
})

it('keeps a separate token for each host', async () => {
  await storage.setToken('host-a', 'token-a')
  await storage.setToken('host-b', 'token-b')

  expect(await storage.getToken('host-a')).toBe('token-a')
  expect(await storage.getToken('host-b')).toBe('token-b')
})

it("removes only the given host's token", async () => {
  await storage.setToken('host-a', 'token-a')
  await storage.setToken('host-b', 'token-b')

  await storage.removeToken('host-a')

  expect(await storage.listHostIds()).toEqual(['host-b'])
})

it('does not list keychain entries that are not host tokens', async () => {
  mockEntries.set('com.example.library', { password: 'unrelated' })

  expect(await storage.listHostIds()).toEqual([])
})
