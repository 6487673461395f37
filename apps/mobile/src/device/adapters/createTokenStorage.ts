import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { TokenStorage } from '../DeviceServices'

const SERVICE_PREFIX = 'app.levare.mobile.host.'

export function createTokenStorage(): TokenStorage {
  return {
    async getToken(hostId) {
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + hostId })
      return credentials ? credentials.password : null
    },
    async setToken(hostId, token) {
      // A reconnect during a bounce reads the token while the phone is locked.
      await setGenericPassword(hostId, token, {
        service: SERVICE_PREFIX + hostId,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
    },
    async removeToken(hostId) {
      await resetGenericPassword({ service: SERVICE_PREFIX + hostId })
    },
    async listHostIds() {
      const services = await getAllGenericPasswordServices()
      return services
        .filter((service) => service.startsWith(SERVICE_PREFIX))
        .map((service) => service.slice(SERVICE_PREFIX.length))
    },
  }
}
