import type { Trigger } from './articulationSet'

const NOTE_ON = 0x90
const CONTROL_CHANGE = 0xb0
const PROGRAM_CHANGE = 0xc0

const BANK_SELECT_MSB = 0
const BANK_SELECT_LSB = 32
const VELOCITY_PREFIX = 88

/** `channel` is 1…16. */
export type TriggerEvent = { channel: number; trigger: Trigger }

/** Returns `null` for a MIDI message that cannot trigger a technique, such as a note-off. */
export function parseTriggerEvent(message: number[]): TriggerEvent | null {
  const [status = 0, number = 0, value = 0] = message
  const channel = (status & 0x0f) + 1

  switch (status & 0xf0) {
    case NOTE_ON:
      return value === 0 ? null : { channel, trigger: { kind: 'note', number } }
    case CONTROL_CHANGE:
      return { channel, trigger: { kind: 'cc', number, value } }
    case PROGRAM_CHANGE:
      return { channel, trigger: { kind: 'programChange', number } }
    default:
      return null
  }
}

export function isSameTrigger(left: Trigger, right: Trigger): boolean {
  if (left.kind === 'cc' && right.kind === 'cc' && left.value !== right.value) return false
  return left.kind === right.kind && left.number === right.number
}

/** True for a CC that a keyboard or DAW sends ahead of a program change or a note. */
export function isPrefixTrigger(trigger: Trigger, previous: Trigger | undefined): boolean {
  if (trigger.kind !== 'cc') return false
  // On its own, CC 32 is the articulation controller of the UACC convention.
  if (trigger.number === BANK_SELECT_LSB) {
    return previous?.kind === 'cc' && previous.number === BANK_SELECT_MSB
  }
  return trigger.number === BANK_SELECT_MSB || trigger.number === VELOCITY_PREFIX
}
