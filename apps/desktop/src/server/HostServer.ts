import type { MotionFrame } from '@levare/shared/protocol'
import type { BounceController } from '../bounce/bounceController'
import type { Preset } from '../mapping/mapping'
import type { MidiOutput } from '../mapping/MidiOutput'
import type { MotionSnapshot } from '../mapping/MotionSnapshot'
import type { PairedDevice, PairedDeviceStorage } from '../pairing/pairedDevice'
import type { PairingState } from '../pairing/PairingState'
import type { ArticulationSource } from './ArticulationSource'

export type HostServerOptions = {
  hostId: string
  hostName: string
  /** The preset at start; `setPreset` replaces it. */
  preset: Preset
  midiOutput: MidiOutput
  articulationSource: ArticulationSource
  pairedDeviceStorage: PairedDeviceStorage
  bounceController: BounceController
  generatePairingCode: () => string
  /** Web origins, such as `http://127.0.0.1:5173`, that may connect besides the server's own. */
  allowedOrigins?: string[]
  /** Observes each authenticated frame that passes the `seq` check, before coalescing. */
  onMotionFrame?: (frame: MotionFrame) => void
}

export type PairedPhone = Omit<PairedDevice, 'tokenHash'> & { isConnected: boolean }

/** Each `subscribeTo…` function returns its unsubscribe function. */
export type HostServer = {
  /** Resolves with the bound port. Rejects with the system error, such as `EADDRINUSE`. */
  listen: (port: number, address: string) => Promise<number>
  /** Centers pitch bend, sends the reset levels and disconnects every phone. */
  close: () => Promise<void>

  getPairingState: () => PairingState
  subscribeToPairing: (listener: (state: PairingState) => void) => () => void
  /** Ends a lock or the disabled state, and clears the failure counts. */
  enablePairing: () => void

  getPairedPhones: () => PairedPhone[]
  /** Deletes the phone's token and disconnects it. */
  revokePhone: (deviceId: string) => void

  setPreset: (preset: Preset) => void
  /** Repeats the last value of each active mapping, for a MIDI port that has not received it. */
  resendOutputs: () => void
  /** Computed on demand, so a display polls it at its own rate and adds nothing to a frame. */
  getMotionSnapshot: () => MotionSnapshot
}
