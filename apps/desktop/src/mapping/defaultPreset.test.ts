import { DEFAULT_PRESET } from './defaultPreset'
import { presetSchema } from './mapping'
import { createArFrame, createComboFrame, createSensorFrame } from './testing/frames'
import { createMapperFixture } from './testing/mapperFixture'

jest.useFakeTimers()

it('is a valid preset', () => {
  expect(presetSchema.parse(DEFAULT_PRESET)).toEqual(DEFAULT_PRESET)
})

it.each([
  ['Sensor', createSensorFrame({ pitch: 0.5, roll: 0.5, yaw: 0.35 })],
  ['AR', createArFrame({ x: 0.25, y: 0.25, z: -0.25 })],
  ['Combo', createComboFrame({ pitch: 0.25, roll: 0.5 }, { y: 0.125, z: -0.25 })],
])('reaches full modulation, expression and filter in %s mode', (_mode, frame) => {
  const { stream, midiMessages } = createMapperFixture(DEFAULT_PRESET.mappings)

  stream.handleFrame(frame)

  expect(midiMessages).toEqual([
    [0xb0, 1, 127],
    [0xb0, 11, 127],
    [0xb0, 74, 127],
  ])
})

it('ignores a swivel of 30° to either side', () => {
  const { stream, getSentValues } = createMapperFixture(DEFAULT_PRESET.mappings)

  for (const degrees of [0, 30, -30]) stream.handleFrame(createSensorFrame({ yaw: degrees / 180 }))

  expect(getSentValues()).toEqual([64, 64, 64])
})
