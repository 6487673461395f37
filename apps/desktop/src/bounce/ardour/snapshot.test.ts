import { planRounds } from './rounds'
import { findOutputPorts, getRequiredPlugins } from './session/routes'
import { renderSnapshot } from './snapshot'
import { createSession, loadSessionText } from './testing/projectFixture'

const COMPRESSOR = { name: 'Compressor', uri: 'urn:ardour:a-comp#stereo' }

const getNames = (items) => [...items].map(({ name }) => name).sort()

function loadSnapshot(spec, roundName: string) {
  const session = createSession(spec)
  const round = planRounds(session, 'mainPresets').find(({ name }) => name === roundName)
  return loadSessionText(renderSnapshot(session, round))
}

it('removes the routes of other stems with their connections', () => {
  const snapshot = loadSnapshot({}, 'Brass')

  expect(getNames(snapshot.routes)).toEqual(['Brass', 'Horn', 'Master'])
  expect(snapshot.text).not.toContain('Strings/audio_out')
})

it('keeps the sends of the stem’s tracks and buses', () => {
  const tracks = [
    { name: 'Horn', outputs: ['Brass'], sends: ['Hall'] },
    { name: 'Piano', sends: ['Hall'] },
  ]
  const buses = [{ name: 'Brass', sends: ['Delay'] }, { name: 'Hall' }, { name: 'Delay' }]

  const { graph } = loadSnapshot({ tracks, buses }, 'Brass')

  expect(getNames(graph.audibleRoutes)).toEqual(['Brass', 'Delay', 'Hall', 'Horn', 'Master'])
})

it.each([
  ['Strings', ['Hall', 'Master', 'Sampler', 'Strings']],
  ['Brass', ['Brass', 'Master', 'Sampler']],
])('gives %s only its own share of a track with two outputs', (roundName, expectedNames) => {
  const tracks = [{ name: 'Sampler', outputs: ['Strings', 'Brass'], sends: ['Hall'] }]
  const buses = [{ name: 'Strings' }, { name: 'Brass' }, { name: 'Hall' }]

  const { graph } = loadSnapshot({ tracks, buses }, roundName)

  expect(getNames(graph.audibleRoutes)).toEqual(expectedNames)
})

it('keeps a sidechain’s key playing without being heard', () => {
  const tracks = [
    { name: 'Bass', plugins: [{ ...COMPRESSOR, sidechainSource: 'Drums' }] },
    { name: 'Kick', outputs: ['Drums'] },
  ]

  const { graph } = loadSnapshot({ tracks, buses: [{ name: 'Drums' }] }, 'Direct')

  const edges = graph.edges.map(
    ({ source, kind, target }) => `${source.name} ${kind} ${target.name}`,
  )
  expect(new Set(edges)).toEqual(
    new Set(['Kick output Drums', 'Drums sidechain Bass', 'Bass output Master']),
  )
})

it('silences the regions of a track that the stem only passes through', () => {
  const tracks = [
    { name: 'Horn', toneHz: 220, outputs: ['Brass'] },
    { name: 'Print', toneHz: 440 },
  ]

  const { routes } = loadSnapshot(
    { tracks, buses: [{ name: 'Brass', outputs: ['Print'] }] },
    'Brass',
  )

  expect(getNames(routes.filter(({ regions }) => regions.length > 0))).toEqual(['Horn'])
})

it.each([
  ['Brass', []],
  ['Full Mix', ['Compressor']],
])('renders %s with the master plug-ins %j', (roundName, expectedNames) => {
  const { routes } = loadSnapshot({ masterPlugins: [COMPRESSOR] }, roundName)

  expect(getNames(routes.flatMap(getRequiredPlugins))).toEqual(expectedNames)
})

it('connects each output of the master to a playback port', () => {
  const { routes } = loadSnapshot({}, 'Brass')

  const ports = findOutputPorts(routes.find(({ kind }) => kind === 'master'))

  const expectedPort = { children: [{ attributes: { other: 'system:playback_1' } }] }
  expect(ports).toMatchObject([expectedPort, expectedPort])
})

it('clears a solo but keeps a mute', () => {
  const tracks = [{ name: 'Horn', isSoloed: true, isMuted: true }]

  const { routes } = loadSnapshot({ tracks }, 'Full Mix')

  expect(routes[1]).toMatchObject({ name: 'Horn', isSoloed: false, isMuted: true })
})
