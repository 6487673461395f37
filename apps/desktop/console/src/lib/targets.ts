import {
  MAX_14_BIT_CONTROLLER,
  MAX_CONTROLLER,
  type Mapping,
  type Target,
} from '@levare/desktop/src/mapping/mapping'
import { createIntegerRange } from './collections'

export const MAX_CONTROLLERS = { cc: MAX_CONTROLLER, cc14: MAX_14_BIT_CONTROLLER }

/** MIDI assigns no function to controllers 16 to 31, so a new mapping on one has no side effect. */
const FIRST_UNASSIGNED_CONTROLLER = 16

export function createUnusedTarget(mappings: Mapping[]): Target {
  const usedControllers = mappings.map(({ target }) => 'controller' in target && target.controller)
  const controller = createIntegerRange(FIRST_UNASSIGNED_CONTROLLER, MAX_14_BIT_CONTROLLER).find(
    (candidate) => !usedControllers.includes(candidate),
  )
  return { type: 'cc', channel: 1, controller: controller ?? FIRST_UNASSIGNED_CONTROLLER }
}

/** Keeps the channel, and the controller if `type` allows it. */
export function convertTarget(target: Target, type: Target['type']): Target {
  const { channel } = target
  if (type === 'pitchBend') return { type, channel }

  const canKeepController = 'controller' in target && target.controller <= MAX_CONTROLLERS[type]
  const controller = canKeepController ? target.controller : FIRST_UNASSIGNED_CONTROLLER
  return { type, channel, controller }
}
