import type { Articulation } from '@levare/desktop/src/server/ArticulationSource'
import type { BounceScenarioName } from '../fakehost/bounce/scenarios'
import type { CcCount } from '../fakehost/fakePresets'

/** The workbench sends these to the dev server over Vite's own socket. */
export const HOST_COMMAND_EVENT = 'levare:host-command'

export type HostSettings = {
  isLinkCut: boolean
  protocolVersion: number
  articulation: Articulation
  ccCount: CcCount
  scenario: BounceScenarioName
  canOpenExportDirectory: boolean
}

export type HostCommand =
  | { type: 'configure'; settings: HostSettings }
  | { type: 'revokeTokens' | 'restart' | 'startJobAtDesk' }
