import type { Target } from './mapping'
import type { MidiOutput } from './MidiOutput'
import { getMaxValue, quantizeLevel } from './transferFunction'

const CONTROL_CHANGE_STATUS = 0xb0
const PITCH_BEND_STATUS = 0xe0
const LSB_CONTROLLER_OFFSET = 32

/** About 0.4 of a 7-bit step: more than sensor noise, and less than a deliberate movement. */
const HYSTERESIS_LEVEL = 0.003

type SentState = { level: number; direction: number }

/** Equal for targets that the receiver treats as one controller, whatever their resolution. */
export function getTargetKey(target: Target): number {
  return (target.channel << 8) | (target.type === 'pitchBend' ? 0xff : target.controller)
}

export function getControllers(target: Target): number[] {
  if (target.type === 'pitchBend') return []
  const { type, controller } = target
  return type === 'cc14' ? [controller, controller + LSB_CONTROLLER_OFFSET] : [controller]
}

function encodeValue(target: Target, value: number): number[][] {
  const channelBits = target.channel - 1
  const msb = value >> 7
  const lsb = value & 0x7f
  switch (target.type) {
    case 'cc':
      return [[CONTROL_CHANGE_STATUS | channelBits, target.controller, value]]
    case 'cc14':
      // A receiver clears the LSB when the MSB arrives, so the MSB goes first.
      return [
        [CONTROL_CHANGE_STATUS | channelBits, target.controller, msb],
        [CONTROL_CHANGE_STATUS | channelBits, target.controller + LSB_CONTROLLER_OFFSET, lsb],
      ]
    case 'pitchBend':
      return [[PITCH_BEND_STATUS | channelBits, lsb, msb]]
  }
}

/** Sends a level only when it changes the target's value. The write functions return whether it did. */
export function createMidiWriter(midiOutput: MidiOutput) {
  const sentStates = new Map<number, SentState>()

  function getSentLevel(target: Target): number | undefined {
    return sentStates.get(getTargetKey(target))?.level
  }

  function sendValue(target: Target, value: number) {
    for (const bytes of encodeValue(target, value)) midiOutput.send(bytes)
  }

  function writeExactLevel(target: Target, level: number): boolean {
    const value = quantizeLevel(level, target)
    const quantizedLevel = value / getMaxValue(target)
    const sentLevel = getSentLevel(target)
    if (quantizedLevel === sentLevel) return false

    sendValue(target, value)
    const direction = sentLevel === undefined ? 0 : Math.sign(quantizedLevel - sentLevel)
    sentStates.set(getTargetKey(target), { level: quantizedLevel, direction })
    return true
  }

  /** Hysteresis applies only to a change of direction, so a movement ends on its exact value. */
  function writeLevel(target: Target, level: number): boolean {
    const sent = sentStates.get(getTargetKey(target))
    if (sent) {
      const change = level - sent.level
      const threshold = 0.5 / getMaxValue(target) + HYSTERESIS_LEVEL
      if (Math.sign(change) !== sent.direction && Math.abs(change) < threshold) return false
    }
    return writeExactLevel(target, level)
  }

  function resendLevel(target: Target) {
    const level = getSentLevel(target)
    if (level !== undefined) sendValue(target, quantizeLevel(level, target))
  }

  return { getSentLevel, writeLevel, writeExactLevel, resendLevel }
}
