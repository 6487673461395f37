import { DeviceEventEmitter, NativeModules } from 'react-native'

// The library's JavaScript runs on this fake, which it reads at import.
const nativeZeroconf = { scan: jest.fn(), stop: jest.fn() }
NativeModules.RNZeroconf = nativeZeroconf
const { createHostDiscovery } = jest.requireActual('./createHostDiscovery')

const SERVICE = {
  name: 'Studio Mac',
  fullName: 'Studio-Mac.local._levare._tcp.',
  host: 'Studio-Mac.local.',
  port: 9473,
  addresses: ['fe80::1c2b:3aff:fe4d:5e6f', '192.168.1.20'],
  txt: { id: '0b9f6c1e-5d0a-4f4b-9a53-1f2d7c8e4a10', v: '1' },
}

function startScan(discovery = createHostDiscovery()) {
  const listener = { onResolved: jest.fn(), onRemoved: jest.fn(), onError: jest.fn() }
  discovery.start(listener)
  const [scanId] = nativeZeroconf.scan.mock.lastCall
  const emitEvent = (eventName, body) => DeviceEventEmitter.emit(eventName, { ...body, scanId })
  return { discovery, listener, scanId, emitEvent }
}

it('browses for _levare._tcp', () => {
  startScan()

  expect(nativeZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual(['levare', 'tcp', 'local.'])
})

it('reports a resolved service with all its addresses', () => {
  const { listener, emitEvent } = startScan()

  emitEvent('RNZeroconfResolved', SERVICE)

  expect(listener.onResolved).toHaveBeenCalledWith({
    name: 'Studio Mac',
    addresses: ['192.168.1.20', 'fe80::1c2b:3aff:fe4d:5e6f'],
    port: 9473,
    txt: SERVICE.txt,
  })
})

it('reports a removed service by name', () => {
  const { listener, emitEvent } = startScan()

  emitEvent('RNZeroconfRemove', { name: 'Studio Mac' })

  expect(listener.onRemoved).toHaveBeenCalledWith('Studio Mac')
})

it.each([
  { domain: 'DNSSD', code: -65570, expected: 'denied' },
  { domain: 'DNSSD', code: -65555, expected: 'failed' },
  { domain: 'NsdManager', code: 0, expected: 'failed' },
])('reports $domain error $code as $expected', ({ domain, code, expected }) => {
  const { listener, emitEvent } = startScan()

  emitEvent('RNZeroconfError', { message: 'Browsing failed', domain, code })

  expect(listener.onError).toHaveBeenCalledWith(expected)
})

it('keeps scanning when one service fails to resolve', () => {
  const { listener, emitEvent } = startScan()

  emitEvent('RNZeroconfError', {
    message: 'Resolving service Old Mac failed: timed out',
    domain: 'RNZeroconf',
    code: 'TIMEOUT',
    serviceName: 'Old Mac',
  })
  emitEvent('RNZeroconfResolved', SERVICE)

  expect(listener.onError).not.toHaveBeenCalled()
  expect(listener.onResolved).toHaveBeenCalledTimes(1)
})

it('stops the previous scan on a restart', () => {
  const firstScan = startScan()

  startScan(firstScan.discovery)

  expect(nativeZeroconf.stop).toHaveBeenLastCalledWith(firstScan.scanId)
})

it('ignores a late event of a replaced scan', () => {
  const firstScan = startScan()
  const secondScan = startScan(firstScan.discovery)

  firstScan.emitEvent('RNZeroconfResolved', SERVICE)

  expect(firstScan.listener.onResolved).not.toHaveBeenCalled()
  expect(secondScan.listener.onResolved).not.toHaveBeenCalled()
})
