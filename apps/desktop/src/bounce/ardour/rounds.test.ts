import { getJobTracks, getRoutingEntries, planRounds } from './rounds'
import { createSession } from './testing/projectFixture'

const createBuses = (...names: string[]) => names.map((name) => ({ name }))

function getRoundNames(spec, kind = 'mainPresets') {
  return planRounds(createSession(spec), kind).map(({ name }) => name)
}

function getRoutingRows(spec, kind = 'mainPresets') {
  const session = createSession(spec)
  const rounds = planRounds(session, kind)
  const fileNames = rounds.map(({ name }) => `${name}.wav`)
  return getRoutingEntries(getJobTracks(session, kind), rounds, fileNames).map(Object.values)
}

describe('Main Presets', () => {
  it('has the buses in mixer order, then the direct tracks, then the mix', () => {
    const tracks = [
      { name: 'Piano' },
      { name: 'Horn', outputs: ['Brass'] },
      { name: 'Violin', outputs: ['Strings'] },
    ]

    expect(getRoundNames({ tracks })).toEqual(['Strings', 'Brass', 'Direct', 'Full Mix'])
  })

  it('has no stem for a bus that receives only sends or other buses', () => {
    const tracks = [{ name: 'Horn', outputs: ['Brass'], sends: ['Reverb'] }]
    const buses = [{ name: 'Brass', outputs: ['Orchestra'] }, ...createBuses('Orchestra', 'Reverb')]

    expect(getRoundNames({ tracks, buses })).toEqual(['Brass', 'Full Mix'])
  })

  it('puts a track behind nested buses in the stem of the first', () => {
    const tracks = [
      { name: 'Violin', outputs: ['High'] },
      { name: 'Bass', outputs: ['Strings'] },
    ]
    const buses = [{ name: 'High', outputs: ['Strings'] }, { name: 'Strings' }]

    expect(getRoutingRows({ tracks, buses })).toEqual([
      ['Violin', 'High', 'High.wav'],
      ['Bass', 'Strings', 'Strings.wav'],
    ])
  })

  it('lists a track once for each bus that it outputs to', () => {
    const tracks = [{ name: 'Sampler', outputs: ['Strings', 'Brass'] }]

    expect(getRoutingRows({ tracks })).toEqual([
      ['Sampler', 'Strings', 'Strings.wav'],
      ['Sampler', 'Brass', 'Brass.wav'],
    ])
  })

  it('follows a track through another track to its bus', () => {
    const tracks = [
      { name: 'Horn', outputs: ['Sampler'] },
      { name: 'Sampler', outputs: ['Brass'] },
    ]

    expect(getRoutingRows({ tracks })).toContainEqual(['Horn', 'Sampler', 'Brass.wav'])
  })

  it('puts a track with only a send in the stem of that bus', () => {
    const tracks = [{ name: 'Swell', outputs: [], sends: ['Reverb'] }]

    expect(getRoutingRows({ tracks, buses: createBuses('Reverb') })).toEqual([
      ['Swell', 'Reverb', 'Reverb.wav'],
    ])
  })

  it.each([
    ['is not connected', { outputs: [] }],
    ['is deactivated', { isInactive: true }],
    ['feeds only itself', { outputs: ['Brass'] }],
  ])('gives a track no file if its bus %s', (_state, bus) => {
    const spec = {
      tracks: [{ name: 'Horn', outputs: ['Brass'] }],
      buses: [{ name: 'Brass', ...bus }],
    }

    expect(getRoutingRows(spec)).toEqual([['Horn', '', '']])
  })
})

describe('Selection', () => {
  it('has one stem for each selected track', () => {
    const tracks = [
      { name: 'Horn', outputs: ['Brass'], isSelected: true },
      { name: 'Trumpet', outputs: ['Brass'] },
      { name: 'Piano', isSelected: true },
    ]
    const buses = [{ name: 'Brass', isSelected: true }]

    expect(getRoundNames({ tracks, buses }, 'selection')).toEqual(['Horn', 'Piano'])
  })
})
