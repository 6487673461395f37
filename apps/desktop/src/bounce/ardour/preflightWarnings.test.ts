import { createProjectFixture } from './testing/projectFixture'

const REVERB = { name: 'Reverb', uri: 'urn:ardour:a-reverb' }

it.each([
  ['tracksMuted', { isMuted: true }],
  ['tracksSoloed', { isSoloed: true }],
  ['tracksUnrouted', { outputs: [] }],
  ['tracksUnrouted', { isInactive: true }],
])('warns with %s about a track with %j', async (code, track) => {
  const tracks = [{ name: 'Piano' }, { name: 'Harp', toneHz: 440, ...track }]
  const { runPreflight } = await createProjectFixture({ tracks })

  const { findings } = await runPreflight()

  expect(findings).toMatchObject([{ status: 'warn', code, params: { count: 1, names: 'Harp' } }])
})

it('warns about a muted bus', async () => {
  const buses = [{ name: 'Strings' }, { name: 'Brass', isMuted: true }]
  const { runPreflight } = await createProjectFixture({ buses })

  const { findings } = await runPreflight()

  expect(findings).toMatchObject([{ code: 'tracksMuted', params: { names: 'Brass' } }])
})

it('warns about a muted master in a Selection preflight', async () => {
  const tracks = [{ name: 'Piano', isSelected: true }]
  const { runPreflight, editProject } = await createProjectFixture({ tracks })
  editProject((text) => text.replace(/(name="Master".*?name="mute".*?)value="0"/s, '$1value="1"'))

  const { findings } = await runPreflight({ kind: 'selection' })

  expect(findings).toMatchObject([{ code: 'tracksMuted', params: { names: 'Master' } }])
})

it('counts every affected track but lists only eight', async () => {
  const tracks = [...'ABCDEFGHIJ'].map((name) => ({ name, isMuted: true }))
  const { runPreflight } = await createProjectFixture({ tracks })

  const { findings } = await runPreflight()

  expect(findings[0].params).toEqual({ count: 10, names: 'A, B, C, D, E, F, G, H, …' })
})

it('does not warn about a template’s empty, deactivated track', async () => {
  const tracks = [{ name: 'Piano' }, { name: 'Celesta', isInactive: true }]
  const { runPreflight } = await createProjectFixture({ tracks })

  expect((await runPreflight()).findings).toEqual([])
})

it('does not warn about a track that only drives a sidechain', async () => {
  const tracks = [
    { name: 'Pad', plugins: [{ ...REVERB, sidechainSource: 'Key' }] },
    { name: 'Key', outputs: [] },
  ]
  const { runPreflight } = await createProjectFixture({ tracks })

  expect((await runPreflight()).findings).toEqual([])
})

it('warns when Ardour cannot list its plug-ins', async () => {
  const { runPreflight, installations } = await createProjectFixture({ masterPlugins: [REVERB] })
  installations[0].command = [process.execPath, '--eval', 'process.exit(1)']

  const { findings } = await runPreflight()

  expect(findings).toEqual([{ id: 'plugins', status: 'warn', code: 'pluginsUnchecked' }])
})
