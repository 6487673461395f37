import { readFileSync } from 'node:fs'
import { createSession, loadSessionText } from '../testing/projectFixture'
import { getRequiredPlugins } from './routes'

const getNames = (routes) => [...routes].map(({ name }) => name)
const findRoute = (session, name) => session.routes.find((route) => route.name === name)

describe('a project saved by Ardour 7', () => {
  const session = loadSessionText(
    readFileSync(require.resolve('../testing/savedByArdour7.ardour'), 'utf8'),
  )

  it('has a sample rate, a channel count and a range', () => {
    expect(session).toMatchObject({
      sampleRate: 48_000,
      channelCount: 2,
      range: { durationSeconds: 2 },
    })
  })

  it('has tracks, buses and a master, but no monitor section', () => {
    const kinds = Object.fromEntries(session.routes.map(({ name, kind }) => [name, kind]))

    expect(kinds).toEqual({
      Master: 'master',
      Horn: 'track',
      Kick: 'track',
      'Brass/Low: 1': 'bus',
      Reverb: 'bus',
    })
  })

  it('has outputs, sends and sidechains', () => {
    const edges = session.graph.edges.map(
      ({ source, kind, target }) => `${source.name} ${kind} ${target.name}`,
    )

    expect([...new Set(edges)].sort()).toEqual([
      'Brass/Low: 1 output Master',
      'Horn output Brass/Low: 1',
      'Horn send Reverb',
      'Kick output Master',
      'Kick sidechain Brass/Low: 1',
      'Reverb output Master',
    ])
  })

  it('has a track that its VCA mutes', () => {
    expect(getNames(session.routes.filter(({ isMuted }) => isMuted))).toEqual(['Kick'])
  })

  it('has a soloed track, whose buses do not count as soloed', () => {
    expect(getNames(session.routes.filter(({ isSoloed }) => isSoloed))).toEqual(['Horn'])
  })

  it('has a selected track', () => {
    expect(getNames(session.routes.filter(({ isSelected }) => isSelected))).toEqual(['Horn'])
  })

  it('has a plug-in', () => {
    expect(session.routes.flatMap(getRequiredPlugins)).toEqual([
      { uniqueId: 'urn:ardour:a-comp#stereo', name: 'ACE Compressor (stereo)' },
    ])
  })
})

it.each([
  ['samples, as Ardour 6 does', 'start="8000" end="32000"', false],
  ['beats', 'start="b3840" end="b15360"', true],
])('reads a range that is saved in %s', (_unit, positions, isEstimated) => {
  const session = createSession({}, (text) => text.replace(/start="a0" end="a\d+"/, positions))

  expect(session.range).toEqual({ durationSeconds: 3, isEstimated })
})

it('does not count an automated mute as muted', () => {
  const session = createSession({ tracks: [{ name: 'Horn', isMuted: true }] }, (text) =>
    text.replace(
      /(automation-id="mute".*)state="Off"\/>/g,
      '$1state="Play"><events>a0 1</events></AutomationList>',
    ),
  )

  expect(findRoute(session, 'Horn').isMuted).toBe(false)
})

it('requires the plug-ins on regions', () => {
  const session = createSession({}, (text) =>
    text.replace(
      /(<Region .*?)\/>/,
      '$1><RegionFXPlugin type="vst3" unique-id="A1" name="Tuner"/></Region>',
    ),
  )

  expect(getRequiredPlugins(findRoute(session, 'Violin'))).toEqual([
    { uniqueId: 'A1', name: 'Tuner' },
  ])
})

it('finds the files inside a combined region', () => {
  const combinedRegion = `<Regions><Region><NestedSource><Source id="9">
    <Playlist><Region source-0="2002"/><Region source-0="3002"/></Playlist>
  </Source></NestedSource></Region></Regions>`
  const session = createSession({}, (text) =>
    text.replace(' source-0="2002"', ' source-0="9"').replace('<Regions/>', combinedRegion),
  )

  const sources = session.media.getRegionSources(findRoute(session, 'Violin').regions)

  expect(sources.map(({ fileName }) => fileName)).toEqual(['Violin.wav', 'Horn.wav'])
})
