export type PairingState = {
  /** `disabled` follows three locks in a row and lasts until `enablePairing`. */
  status: 'ready' | 'locked' | 'disabled'
  code: string
  /** Epoch milliseconds while `status` is `locked`, otherwise null. */
  unlockAtMs: number | null
  /** The phone that last asked to pair, until it succeeds or disconnects. */
  requestingDeviceName: string | null
}
