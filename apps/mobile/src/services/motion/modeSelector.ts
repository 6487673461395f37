import type { MotionMode } from '@levare/shared/protocol'
import type { ArTracker } from '../../device/motionSources'
import { createServiceState } from '../serviceState'
import type { ConsentDocument } from '../storage/consentDocument'
import type { PreferencesDocument } from '../storage/preferencesDocument'
import type { PermissionTracker } from '../permissions/permissionTracker'

export type ModeSelectorState = {
  /** The preferred mode, or `sensor` while AR lacks support, consent or the camera. */
  activeMode: MotionMode
  isArSupported: boolean
  isArDisclosurePending: boolean
}

export type ModeSelector = ReturnType<typeof createModeSelector>

type Dependencies = {
  arTracker: ArTracker
  preferences: PreferencesDocument
  consent: ConsentDocument
  permissionTracker: PermissionTracker
}

/** Decides the mode in effect, and obtains the consent and the permission that AR needs. */
export function createModeSelector(dependencies: Dependencies) {
  const { arTracker, preferences, consent, permissionTracker } = dependencies
  const state = createServiceState<ModeSelectorState>({
    activeMode: 'sensor',
    isArSupported: false,
    isArDisclosurePending: false,
  })
  let requestedMode: MotionMode = 'sensor'

  function hasConsent() {
    return !arTracker.requiresDisclosure || consent.getValue().hasAcceptedArDisclosure
  }

  function hasCameraPermission() {
    return permissionTracker.state.getState().camera === 'granted'
  }

  function canUseMode(mode: MotionMode) {
    if (mode === 'sensor') return true
    return state.getState().isArSupported && hasConsent() && hasCameraPermission()
  }

  function updateActiveMode() {
    const { mode } = preferences.getValue()
    state.setState({ activeMode: canUseMode(mode) ? mode : 'sensor' })
  }

  async function checkArSupport() {
    state.setState({ isArSupported: await arTracker.isSupported().catch(() => false) })
    updateActiveMode()
  }

  async function selectMode(mode: MotionMode) {
    requestedMode = mode
    if (mode !== 'sensor' && state.getState().isArSupported) {
      if (!hasConsent()) return state.setState({ isArDisclosurePending: true })
      if (!hasCameraPermission()) await permissionTracker.requestPermission('camera')
    }
    if (requestedMode === mode && canUseMode(mode)) {
      preferences.updateValue((value) => ({ ...value, mode }))
    }
  }

  function answerArDisclosure(isAccepted: boolean) {
    if (!state.getState().isArDisclosurePending) return
    state.setState({ isArDisclosurePending: false })
    if (!isAccepted) return

    consent.updateValue((value) => ({ ...value, hasAcceptedArDisclosure: true }))
    void selectMode(requestedMode)
  }

  preferences.state.subscribe(({ value }) => value.mode, updateActiveMode)
  consent.state.subscribe(({ value }) => value.hasAcceptedArDisclosure, updateActiveMode)
  permissionTracker.state.subscribe(({ camera }) => camera, updateActiveMode)

  return { state, checkArSupport, selectMode, answerArDisclosure }
}
