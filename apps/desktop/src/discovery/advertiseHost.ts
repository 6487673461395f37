import { getResponder } from '@homebridge/ciao'
import { BONJOUR_SERVICE_TYPE, PROTOCOL_VERSION } from '@levare/shared/protocol'
import { WILDCARD_ADDRESS } from './addresses'

export type AdvertisementOptions = {
  hostId: string
  hostName: string
  bindAddress: string
  port: number
  onError: (error: Error) => void
}

export type Advertisement = { stop: () => Promise<void> }

/** Advertises the host over mDNS. `stop` sends the goodbye packet that removes it from phones. */
export function advertiseHost(options: AdvertisementOptions): Advertisement {
  const { hostId, hostName, bindAddress, port, onError } = options
  const addresses = bindAddress === WILDCARD_ADDRESS ? undefined : [bindAddress]
  const responder = getResponder({ interface: addresses })

  responder
    .createService({
      name: hostName,
      type: BONJOUR_SERVICE_TYPE,
      port,
      txt: { id: hostId, v: PROTOCOL_VERSION },
      // The default, `<hostName>.local`, is already claimed by the operating system's responder.
      hostname: `levare-${hostId}`,
      restrictedAddresses: addresses,
      disabledIpv6: true,
    })
    .advertise()
    .catch(onError)

  return { stop: () => responder.shutdown() }
}
