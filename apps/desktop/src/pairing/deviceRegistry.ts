import { createHash, randomBytes, randomUUID } from 'node:crypto'
import type { PairedDevice, PairedDeviceStorage } from './pairedDevice'

const TOKEN_BYTES = 32

export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

export function createDeviceRegistry(storage: PairedDeviceStorage) {
  return {
    /** Returns the new device's token, which the host cannot recover later. */
    addDevice: (name: string): string => {
      const token = randomBytes(TOKEN_BYTES).toString('hex')
      const pairedAt = new Date().toISOString()
      const device = { id: randomUUID(), name, tokenHash: hashToken(token), pairedAt }
      storage.setDevices([...storage.getDevices(), device])
      return token
    },
    findDevice: (token: string): PairedDevice | undefined => {
      const tokenHash = hashToken(token)
      return storage.getDevices().find((device) => device.tokenHash === tokenHash)
    },
    removeDevice: (deviceId: string) => {
      storage.setDevices(storage.getDevices().filter(({ id }) => id !== deviceId))
    },
  }
}
