import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { PairingFlowState, PairingStep, PairingTarget } from '../services/pairing/pairingFlow'
import { createMirrorStore } from './mirrorStore'

export type { PairingStep }

export type PairingState = PairingFlowState & {
  /** A host that is already paired is followed to `target` without a code. */
  startPairing: (target: PairingTarget) => void
  submitCode: (code: string) => void
  retryPairing: () => void
  closePairing: () => void
}

export function createPairingStore({ pairing }: Services): StoreApi<PairingState> {
  const { state, ...actions } = pairing
  return createMirrorStore({ sources: [state], readValues: state.getState, actions })
}
