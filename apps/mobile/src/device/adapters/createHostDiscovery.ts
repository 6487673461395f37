import { BONJOUR_SERVICE_TYPE } from '@levare/shared/protocol'
import Zeroconf from 'react-native-zeroconf'
import type { HostDiscovery, HostDiscoveryListener } from '../network'

/** kDNSServiceErr_PolicyDenied. iOS has no API that reads the local network permission. */
const POLICY_DENIED_ERROR_CODE = -65570

export function createHostDiscovery(): HostDiscovery {
  let zeroconf: Zeroconf | undefined

  function start(listener: HostDiscoveryListener) {
    stop()
    // An instance receives only its own scan's events, so a replaced scan cannot report late.
    zeroconf = new Zeroconf()
    zeroconf.on('resolved', ({ name, addresses, port, txt }) =>
      listener.onResolved({ name, addresses, port, txt }),
    )
    zeroconf.on('remove', (serviceName) => listener.onRemoved(serviceName))
    zeroconf.on('error', ({ code, serviceName }) => {
      // One service failed to resolve, and the scan continues.
      if (serviceName !== undefined) return
      stop()
      listener.onError(code === POLICY_DENIED_ERROR_CODE ? 'denied' : 'failed')
    })
    zeroconf.scan({ type: BONJOUR_SERVICE_TYPE, protocol: 'tcp' })
  }

  function stop() {
    zeroconf?.stop()
    zeroconf?.removeDeviceListeners()
    zeroconf = undefined
  }

  return { start, stop }
}
