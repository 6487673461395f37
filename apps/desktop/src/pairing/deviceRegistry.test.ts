import { createMemoryDeviceStorage } from '@levare/dev/fakehost/fakeServer'
import { createDeviceRegistry } from './deviceRegistry'

it('issues a token of 32 bytes', () => {
  const registry = createDeviceRegistry(createMemoryDeviceStorage())

  const token = registry.addDevice('Pixel')

  expect(Buffer.from(token, 'hex')).toHaveLength(32)
})

it('does not store the token', () => {
  const storage = createMemoryDeviceStorage()

  const token = createDeviceRegistry(storage).addDevice('Pixel')

  expect(JSON.stringify(storage.getDevices())).not.toContain(token)
})

it('finds a device by its token after a restart', () => {
  const storage = createMemoryDeviceStorage()
  createDeviceRegistry(storage).addDevice('iPhone')
  const token = createDeviceRegistry(storage).addDevice('Pixel')

  const device = createDeviceRegistry(storage).findDevice(token)

  expect(device.name).toBe('Pixel')
})

it('does not accept the stored hash as a token', () => {
  const storage = createMemoryDeviceStorage()
  const registry = createDeviceRegistry(storage)
  registry.addDevice('Pixel')

  const device = registry.findDevice(storage.getDevices()[0].tokenHash)

  expect(device).toBeUndefined()
})
