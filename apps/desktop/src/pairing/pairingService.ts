import type { Failure, HostPayload, PhonePayload } from '@levare/shared/protocol'
import { createStore } from 'zustand/vanilla'
import type { DeviceRegistry } from './deviceRegistry'
import type { PairingState } from './PairingState'

const MAX_FAILURE_COUNT = 5
const MAX_LOCK_COUNT = 3
const LOCK_DURATION_MS = 60_000
const MAX_DEVICE_NAME_LENGTH = 64

/** Control and bidirectional override characters, which could rewrite the terminal or a list row. */
const UNSAFE_CHARACTERS_PATTERN = /[\p{Cc}\p{Bidi_Control}]/gu

type Options = { deviceRegistry: DeviceRegistry; generatePairingCode: () => string }

export type PairingService = ReturnType<typeof createPairingService>

function sanitizeDeviceName(name: string): string {
  const characters = [...name.replace(UNSAFE_CHARACTERS_PATTERN, '').trim()]
  return characters.slice(0, MAX_DEVICE_NAME_LENGTH).join('') || 'Phone'
}

/** The code, the failure count and the lock. All connections share them. */
export function createPairingService({ deviceRegistry, generatePairingCode }: Options) {
  const store = createStore<PairingState>(() => ({
    status: 'ready',
    code: generatePairingCode(),
    unlockAtMs: null,
    requestingDeviceName: null,
  }))
  let failureCount = 0
  let lockCount = 0
  let unlockTimer: NodeJS.Timeout | undefined
  let requestingConnection: object | undefined

  function unlockPairing() {
    clearTimeout(unlockTimer)
    failureCount = 0
    store.setState({ status: 'ready', unlockAtMs: null })
  }

  function lockPairing() {
    lockCount++
    const code = generatePairingCode()
    if (lockCount === MAX_LOCK_COUNT) {
      store.setState({ status: 'disabled', code })
    } else {
      unlockTimer = setTimeout(unlockPairing, LOCK_DURATION_MS)
      store.setState({ status: 'locked', code, unlockAtMs: Date.now() + LOCK_DURATION_MS })
    }
  }

  function rejectCode(): Failure {
    failureCount++
    if (failureCount < MAX_FAILURE_COUNT) {
      return { ok: false, error: 'wrongCode', remainingAttempts: MAX_FAILURE_COUNT - failureCount }
    }
    lockPairing()
    return { ok: false, error: 'pairingLocked', retryAfterMs: LOCK_DURATION_MS }
  }

  function acceptCode(deviceName: string): HostPayload<'pair'> {
    failureCount = 0
    lockCount = 0
    store.setState({ code: generatePairingCode(), requestingDeviceName: null })
    return { ok: true, token: deviceRegistry.addDevice(deviceName) }
  }

  function setRequestingDeviceName(requestingDeviceName: string | null) {
    if (requestingDeviceName !== store.getState().requestingDeviceName) {
      store.setState({ requestingDeviceName })
    }
  }

  /** `connection` identifies the request for `cancelRequest`. */
  function handleRequest(request: PhonePayload<'pair'>, connection: object): HostPayload<'pair'> {
    const deviceName = sanitizeDeviceName(request.deviceName)
    requestingConnection = connection
    setRequestingDeviceName(deviceName)

    const { status, code, unlockAtMs } = store.getState()
    if (status === 'disabled') return { ok: false, error: 'pairingDisabled' }
    if (unlockAtMs !== null) {
      const retryAfterMs = Math.max(0, unlockAtMs - Date.now())
      return { ok: false, error: 'pairingLocked', retryAfterMs }
    }
    if (request.code === undefined) return { ok: true }
    return request.code === code ? acceptCode(deviceName) : rejectCode()
  }

  return {
    getState: store.getState,
    subscribe: (listener: (state: PairingState) => void) =>
      store.subscribe((state) => listener(state)),
    handleRequest,
    cancelRequest: (connection: object) => {
      if (connection !== requestingConnection) return
      requestingConnection = undefined
      setRequestingDeviceName(null)
    },
    enablePairing: () => {
      lockCount = 0
      unlockPairing()
    },
    close: () => clearTimeout(unlockTimer),
  }
}
