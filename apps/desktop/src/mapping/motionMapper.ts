import { MAX_MIDI_VALUE, type CcValue, type MotionMode } from '@levare/shared/protocol'
import { hasSameTarget, isDrivenInMode, selectActiveMappings } from './activeMappings'
import type { Mapping, Preset } from './mapping'
import type { MidiOutput } from './MidiOutput'
import { createMidiWriter } from './midiWriter'
import type { MappingOutput, MotionSnapshot } from './MotionSnapshot'
import { createRamp } from './ramp'
import {
  computeInput,
  computeLevel,
  isInFlatRegion,
  quantizeLevel,
  type InvertedAxes,
} from './transferFunction'

const PITCH_BEND_CENTER_LEVEL = 0.5

type Inputs = MotionSnapshot['inputs']

type Options = {
  preset: Preset
  midiOutput: MidiOutput
  /** Called when the result of `getCcValues` may have changed. */
  onChange: () => void
}

export type MotionMapper = ReturnType<typeof createMotionMapper>

/** Converts the inputs of one phone at a time to MIDI. */
export function createMotionMapper({ preset, midiOutput, onChange }: Options) {
  const writer = createMidiWriter(midiOutput)
  const ramp = createRamp(writeLevels)
  let mode: MotionMode = 'sensor'
  let activeMappings = selectActiveMappings(preset, mode)
  let inputs: Inputs = {}
  let invertedAxes: InvertedAxes = {}

  function writeMapping(mapping: Mapping): boolean {
    // A Combo frame has no position until AR has started.
    if (!mapping.source.some(({ axis }) => axis in inputs)) return false

    const input = computeInput(mapping, inputs, invertedAxes)
    const level = ramp.blendLevel(mapping.id, computeLevel(mapping, input))
    return isInFlatRegion(mapping, input)
      ? writer.writeExactLevel(mapping.target, level)
      : writer.writeLevel(mapping.target, level)
  }

  function writeLevels() {
    if (activeMappings.map(writeMapping).includes(true)) onChange()
  }

  function resetMapping({ target, resetLevel }: Mapping) {
    const level = target.type === 'pitchBend' ? PITCH_BEND_CENTER_LEVEL : resetLevel
    const wasSent = writer.getSentLevel(target) !== undefined
    if (level !== null && wasSent) writer.writeExactLevel(target, level)
  }

  function updateActiveMappings() {
    const nextMappings = selectActiveMappings(preset, mode)
    // A target that is no longer driven is reset. Solo exempts CCs, which MIDI learn would pick up.
    activeMappings
      .filter(({ target }) => target.type === 'pitchBend' || preset.soloMappingId === null)
      .filter((mapping) => !nextMappings.some((other) => hasSameTarget(mapping, other)))
      .forEach(resetMapping)
    activeMappings = nextMappings
    onChange()
  }

  function describeOutput(mapping: Mapping): MappingOutput {
    const input = computeInput(mapping, inputs, invertedAxes)
    const sentLevel = writer.getSentLevel(mapping.target)
    return {
      mappingId: mapping.id,
      input,
      level: computeLevel(mapping, input),
      sentValue: sentLevel === undefined ? null : quantizeLevel(sentLevel, mapping.target),
      isActive: activeMappings.some(({ id }) => id === mapping.id),
    }
  }

  return {
    applyInputs: (nextInputs: Inputs, nextInvertedAxes: InvertedAxes) => {
      inputs = nextInputs
      invertedAxes = nextInvertedAxes
      writeLevels()
    },
    /** Call before inputs that are not continuous with the previous ones. */
    startRamp: () => {
      ramp.start(new Map(activeMappings.map(({ id, target }) => [id, writer.getSentLevel(target)])))
    },
    /** Centers pitch bend and sends the reset levels. */
    resetOutputs: () => {
      ramp.stop()
      activeMappings.forEach(resetMapping)
      onChange()
    },
    resendOutputs: () => activeMappings.forEach(({ target }) => writer.resendLevel(target)),
    setMode: (nextMode: MotionMode) => {
      if (nextMode === mode) return
      mode = nextMode
      inputs = {}
      updateActiveMappings()
    },
    setPreset: (nextPreset: Preset) => {
      preset = nextPreset
      updateActiveMappings()
    },
    getCcValues: (): CcValue[] =>
      activeMappings.flatMap(({ target, label }) => {
        if (target.type === 'pitchBend') return []
        const value = Math.round((writer.getSentLevel(target) ?? 0) * MAX_MIDI_VALUE)
        return { cc: target.controller, value, label }
      }),
    getSnapshot: (): Omit<MotionSnapshot, 'deviceName'> => ({
      mode,
      inputs,
      outputs: preset.mappings
        .filter((mapping) => isDrivenInMode(mapping, mode))
        .map(describeOutput),
    }),
  }
}
