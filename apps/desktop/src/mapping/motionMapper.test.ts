import { createArFrame, createComboFrame, createSensorFrame } from './testing/frames'
import {
  createCcMapping,
  createMapperFixture,
  createPitchBendMapping,
  createPreset,
  PITCH_BEND_CENTER,
  sendPitches,
} from './testing/mapperFixture'

jest.useFakeTimers()

describe('values', () => {
  it('sends no repeated CC for a still hand', () => {
    const { stream, getSentValues } = createMapperFixture()

    sendPitches(stream, Array(100).fill(0.5))

    expect(getSentValues()).toEqual([95])
  })

  it('does not flicker when noise crosses the boundary between two values', () => {
    const { stream, getSentValues } = createMapperFixture()

    sendPitches(stream, [-0.5, -0.003, 0.003, -0.003, 0, -0.002, 0.003, -0.003])

    expect(getSentValues()).toEqual([32, 63, 64])
  })

  it('suppresses the noise of a still hand at 14 bits', () => {
    const { stream, midiMessages } = createMapperFixture([createPitchBendMapping()])

    sendPitches(stream, [0.5, 0.502, 0.498, 0.501, 0.499])

    expect(midiMessages).toHaveLength(1)
  })

  it('ends a fast movement on its final value, however small its last step', () => {
    const { stream, getSentValues } = createMapperFixture()

    sendPitches(stream, [-1, -0.4, -0.0001, 0.0001])

    expect(getSentValues().at(-1)).toBe(64)
  })

  it('returns pitch bend exactly to center from just outside the dead zone', () => {
    const { stream, midiMessages } = createMapperFixture([
      createPitchBendMapping({ deadZone: 0.2 }),
    ])

    sendPitches(stream, [-0.5, 0.201, 0.1])

    expect(midiMessages.at(-1)).toEqual(PITCH_BEND_CENTER)
  })
})

describe('messages', () => {
  it('sends the MSB of a 14-bit CC before its LSB', () => {
    const { stream, midiMessages } = createMapperFixture([createCcMapping({ type: 'cc14' })])

    sendPitches(stream, [0.5])

    expect(midiMessages).toEqual([
      [0xb0, 1, 95],
      [0xb0, 33, 127],
    ])
  })

  it('sends pitch bend on its channel, LSB first', () => {
    const mapping = createPitchBendMapping({ target: { type: 'pitchBend', channel: 16 } })
    const { stream, midiMessages } = createMapperFixture([mapping])

    sendPitches(stream, [0.5])

    expect(midiMessages).toEqual([[0xef, 127, 95]])
  })
})

describe('active mappings', () => {
  it('skips a muted mapping', () => {
    const mappings = [createCcMapping({ isMuted: true }), createCcMapping({ controller: 11 })]
    const { stream, midiMessages } = createMapperFixture(mappings)

    sendPitches(stream, [1])

    expect(midiMessages).toEqual([[0xb0, 11, 127]])
  })

  it.each(['cc', 'cc14'])('emits exactly one controller for a soloed %s mapping', (type) => {
    const soloMapping = createCcMapping({ type, controller: 11 })
    const mappings = [createCcMapping({ resetLevel: 0 }), createPitchBendMapping(), soloMapping]
    const { stream, midiMessages } = createMapperFixture(mappings, soloMapping.id)

    sendPitches(stream, [1])
    stream.stop()

    expect(midiMessages).toEqual([[0xb0, 11, 127]])
  })

  it.each([
    ['the first mapping when both are driven', createComboFrame({ pitch: 1 }, { y: -1 }), 127],
    ['the second mapping when only that is driven', createArFrame({ y: -1 }), 0],
  ])('gives a shared controller to %s', (_name, frame, expectedValue) => {
    const mappings = [createCcMapping({ axis: 'pitch' }), createCcMapping({ axis: 'y' })]
    const { stream, getSentValues } = createMapperFixture(mappings)

    stream.handleFrame(frame)

    expect(getSentValues()).toEqual([expectedValue])
  })

  it('sends no position CC for a Combo frame without a position', () => {
    const { stream, midiMessages } = createMapperFixture([createCcMapping({ axis: 'x' })])

    stream.handleFrame({ ...createSensorFrame(), mode: 'combo' })

    expect(midiMessages).toEqual([])
  })

  it('lists a 14-bit CC at 7 bits, and omits pitch bend', () => {
    const mappings = [createCcMapping({ type: 'cc14' }), createPitchBendMapping()]
    const { stream, mapper } = createMapperFixture(mappings)

    sendPitches(stream, [1])

    expect(mapper.getCcValues()).toEqual([{ cc: 1, value: 127, label: 'CC 1' }])
  })

  it('reports the curve point of a muted mapping', () => {
    const { stream, mapper } = createMapperFixture([createCcMapping({ id: 'a', isMuted: true })])

    sendPitches(stream, [0.5])

    expect(mapper.getSnapshot().outputs).toEqual([
      { mappingId: 'a', input: 0.5, level: 0.75, sentValue: null, isActive: false },
    ])
  })
})

describe('setPreset', () => {
  it('sends the reset value of a CC that is muted', () => {
    const { stream, mapper, midiMessages } = createMapperFixture([
      createCcMapping({ resetLevel: 0 }),
    ])
    sendPitches(stream, [1])

    mapper.setPreset(createPreset([createCcMapping({ resetLevel: 0, isMuted: true })]))

    expect(midiMessages.at(-1)).toEqual([0xb0, 1, 0])
  })

  it('applies from the next frame', () => {
    const { stream, mapper, midiMessages } = createMapperFixture()
    sendPitches(stream, [1])

    mapper.setPreset(createPreset([createCcMapping(), createCcMapping({ controller: 7 })]))
    sendPitches(stream, [1])

    expect(midiMessages.slice(1)).toEqual([[0xb0, 7, 127]])
  })

  it.each([
    ['removed', []],
    ['muted', [createPitchBendMapping({ isMuted: true })]],
  ])('centers a pitch bend whose mapping is %s', (_name, nextMappings) => {
    const { stream, mapper, midiMessages } = createMapperFixture([createPitchBendMapping()])
    sendPitches(stream, [1])

    mapper.setPreset(createPreset(nextMappings))

    expect(midiMessages.at(-1)).toEqual(PITCH_BEND_CENTER)
  })
})
