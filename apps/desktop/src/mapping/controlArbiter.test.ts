import { createControlFrame } from './testing/frames'
import {
  createCcMapping,
  createMapperFixture,
  createPitchBendMapping,
  createPreset,
  PITCH_BEND_CENTER,
  sendPitches,
} from './testing/mapperFixture'

const STOP_FRAME = createControlFrame({ isStreaming: false })

beforeEach(() => jest.useFakeTimers())

describe.each([
  ['a stop or a release of hold', (stream) => stream.handleFrame(STOP_FRAME)],
  ['2 s without frames', () => jest.advanceTimersByTime(2_000)],
  ['a mode change', (stream) => stream.handleFrame(createControlFrame({ mode: 'combo' }))],
])('%s', (_name, endMotion) => {
  it('centers pitch bend', () => {
    const { stream, midiMessages } = createMapperFixture([createPitchBendMapping()])
    sendPitches(stream, [1])

    endMotion(stream)

    expect(midiMessages.slice(1)).toEqual([PITCH_BEND_CENTER])
  })

  it('holds a CC', () => {
    const { stream, getSentValues } = createMapperFixture()
    sendPitches(stream, [1])

    endMotion(stream)

    expect(getSentValues()).toEqual([127])
  })

  it('sends the reset level of a CC that has one', () => {
    const { stream, getSentValues } = createMapperFixture([createCcMapping({ resetLevel: 0 })])
    sendPitches(stream, [1])

    endMotion(stream)

    expect(getSentValues()).toEqual([127, 0])
  })
})

it('measures the 2 s from the latest frame', () => {
  const { stream, midiMessages } = createMapperFixture([createPitchBendMapping()])
  sendPitches(stream, [1])
  jest.advanceTimersByTime(1_500)

  sendPitches(stream, [1])
  jest.advanceTimersByTime(1_999)

  expect(midiMessages).not.toContainEqual(PITCH_BEND_CENTER)
})

describe('ramp', () => {
  function createResumedFixture() {
    const fixture = createMapperFixture()
    sendPitches(fixture.stream, [-1])
    fixture.stream.handleFrame(STOP_FRAME)
    sendPitches(fixture.stream, [1])
    return fixture
  }

  it('reaches the new value 100 ms after a resume', () => {
    const { getSentValues } = createResumedFixture()

    jest.advanceTimersByTime(100)

    expect(getSentValues()).toEqual([0, 13, 25, 38, 51, 64, 76, 89, 102, 114, 127])
  })

  it('does not delay the movement after it', () => {
    const { stream, getSentValues } = createResumedFixture()
    jest.advanceTimersByTime(100)

    sendPitches(stream, [-1])

    expect(getSentValues().at(-1)).toBe(0)
  })

  it('ends at a stop', () => {
    const { stream, getSentValues } = createResumedFixture()
    jest.advanceTimersByTime(50)

    stream.handleFrame(STOP_FRAME)
    jest.advanceTimersByTime(100)

    expect(getSentValues().at(-1)).toBe(64)
  })

  it('follows a change of an invert hint', () => {
    const { stream, getSentValues } = createMapperFixture()
    sendPitches(stream, [-1])

    stream.handleFrame(createControlFrame({ invert: { pitch: true } }))
    sendPitches(stream, [-1])
    jest.advanceTimersByTime(50)

    expect(getSentValues().at(-1)).toBe(64)
  })
})

describe('two phones', () => {
  function createTwoPhoneFixture(mappings) {
    const fixture = createMapperFixture(mappings)
    const laterStream = fixture.arbiter.createStream('Second phone')
    sendPitches(fixture.stream, [1])
    sendPitches(laterStream, [1])
    jest.advanceTimersByTime(100)
    fixture.midiMessages.length = 0
    return { ...fixture, earlierStream: fixture.stream, laterStream }
  }

  it('maps only the phone that started last', () => {
    const { earlierStream, laterStream, getSentValues } = createTwoPhoneFixture()

    sendPitches(laterStream, [0.5])
    sendPitches(earlierStream, [-1])

    expect(getSentValues()).toEqual([95])
  })

  it('gives control to a phone that resumes', () => {
    const { earlierStream, arbiter } = createTwoPhoneFixture()

    earlierStream.handleFrame(STOP_FRAME)
    sendPitches(earlierStream, [-1])

    expect(arbiter.getControllingDeviceName()).toBe('First phone')
  })

  it('resets nothing when the phone without control changes mode or is lost', () => {
    const { earlierStream, midiMessages } = createTwoPhoneFixture([createPitchBendMapping()])

    earlierStream.handleFrame(createControlFrame({ mode: 'ar' }))
    earlierStream.stop()

    expect(midiMessages).toEqual([])
  })

  it('resets when the phone with control is lost', () => {
    const { laterStream, midiMessages } = createTwoPhoneFixture([createPitchBendMapping()])

    laterStream.stop()

    expect(midiMessages).toEqual([PITCH_BEND_CENTER])
  })

  it('ramps to the remaining phone after that loss', () => {
    const { earlierStream, laterStream, getSentValues } = createTwoPhoneFixture()

    laterStream.stop()
    sendPitches(earlierStream, [-1])
    jest.advanceTimersByTime(50)

    expect(getSentValues().at(-1)).toBe(64)
  })
})

it('ramps to the level of a preset that is chosen while streaming', () => {
  const { stream, arbiter, getSentValues } = createMapperFixture()
  sendPitches(stream, [1])

  arbiter.setPreset(createPreset([createCcMapping({ isInverted: true })]))
  sendPitches(stream, [1])
  jest.advanceTimersByTime(50)

  expect(getSentValues().at(-1)).toBe(64)
})
