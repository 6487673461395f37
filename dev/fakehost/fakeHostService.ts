import type { ResolvedService } from '@levare/mobile/src/device/network'
import { PROTOCOL_VERSION } from '@levare/shared/protocol'
import { FAKE_HOST_ID, FAKE_HOST_NAME, LOOPBACK_ADDRESS } from './fakeHostIdentity'

/** What discovery would resolve for the fake host on `port`. */
export function createFakeHostService(port: number): ResolvedService {
  return {
    name: FAKE_HOST_NAME,
    addresses: [LOOPBACK_ADDRESS],
    port,
    txt: { id: FAKE_HOST_ID, v: String(PROTOCOL_VERSION) },
  }
}
