import { createControlArbiter } from '../controlArbiter'
import { createMapping } from '../mapping'
import { createMotionMapper } from '../motionMapper'
import { createSensorFrame } from './frames'

export const PITCH_BEND_CENTER = [0xe0, 0x00, 0x40]

/** By default pitch, from −1 to 1, drives CC 1 on channel 1. */
export function createCcMapping({ axis = 'pitch', controller = 1, type = 'cc', ...fields } = {}) {
  return createMapping({
    id: `${axis}-${controller}`,
    label: `CC ${controller}`,
    source: [{ axis, weight: 1 }],
    target: { type, channel: 1, controller },
    ...fields,
  })
}

export function createPitchBendMapping(fields = {}) {
  return createCcMapping({ id: 'bend', target: { type: 'pitchBend', channel: 1 }, ...fields })
}

export function createPreset(mappings, soloMappingId = null) {
  return { id: 'test', name: 'Test', mappings, soloMappingId }
}

export function sendPitches(stream, pitches) {
  pitches.forEach((pitch) => stream.handleFrame(createSensorFrame({ pitch })))
}

export function createMapperFixture(mappings = [createCcMapping()], soloMappingId = null) {
  const midiMessages = []
  const mapper = createMotionMapper({
    preset: createPreset(mappings, soloMappingId),
    midiOutput: { send: (bytes) => midiMessages.push(bytes) },
    onChange: () => {},
  })
  const arbiter = createControlArbiter(mapper)

  return {
    mapper,
    arbiter,
    midiMessages,
    stream: arbiter.createStream('First phone'),
    getSentValues: () => midiMessages.map(([, , value]) => value),
  }
}
