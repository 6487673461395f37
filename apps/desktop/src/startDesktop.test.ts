import { writeFileSync } from 'node:fs'
import { violins } from './articulation/testing/orchestraSets'
import { DEFAULT_PRESET } from './mapping/defaultPreset'
import { connectTestPhone } from './server/testing/testPhone'
import { pairTestPhone } from './testing/pairTestPhone'
import { createDesktopEnvironment } from './testing/testDesktop'

let environment

beforeEach(() => {
  environment = createDesktopEnvironment()
})
afterEach(() => environment.dispose())

it('plays the default preset on the virtual port', async () => {
  const desktop = await environment.startDesktop()
  const phone = await pairTestPhone(desktop)

  await phone.streamPose({ pitch: 0.5 })

  expect(desktop.midiDriver.sentMessages).toContainEqual({
    portName: null,
    message: [0xb0, 1, 127],
  })
})

it('sends the current values to a newly chosen MIDI output while the phone is still', async () => {
  const desktop = await environment.startDesktop()
  const phone = await pairTestPhone(desktop)
  await phone.streamPose({ pitch: 0.5 })

  desktop.services.updatePreferences({ midi: { outputPort: 'Loopback Port', inputPort: null } })

  expect(desktop.midiDriver.sentMessages).toContainEqual({
    portName: 'Loopback Port',
    message: [0xb0, 1, 127],
  })
})

it('sends the technique of a keyswitch to the phone', async () => {
  const desktop = await environment.startDesktop()
  desktop.services.updatePreferences({ articulationSets: [violins] })
  const phone = await pairTestPhone(desktop)

  desktop.midiDriver.receiveMessage([0x90, 26, 100])
  await phone.waitForHost()

  expect(phone.getPerformance()).toMatchObject({
    articulationSet: 'Violins I',
    technique: 'Spiccato',
  })
})

it('does not learn a mapping’s own CC that the DAW echoes', async () => {
  const { services, midiDriver } = await environment.startDesktop()
  const learnedEvent = services.learnTrigger()

  midiDriver.receiveMessage([0xb3, 11, 90])
  midiDriver.receiveMessage([0xb3, 32, 7])

  expect((await learnedEvent).trigger).toEqual({ kind: 'cc', number: 32, value: 7 })
})

it('centers pitch bend before it closes the MIDI port', async () => {
  const desktop = await environment.startDesktop()
  const mapping = { ...DEFAULT_PRESET.mappings[0], target: { type: 'pitchBend', channel: 1 } }
  desktop.services.updatePreferences({ presets: [{ ...DEFAULT_PRESET, mappings: [mapping] }] })
  const phone = await pairTestPhone(desktop)
  await phone.streamPose({ pitch: 0.5 })

  await desktop.stop()

  expect(desktop.midiDriver.sentMessages.at(-1).message).toEqual([0xe0, 0x00, 0x40])
})

it('keeps its id and accepts a paired phone after a restart', async () => {
  const firstDesktop = await environment.startDesktop()
  const { token, getPayloads } = await pairTestPhone(firstDesktop)
  await firstDesktop.stop()

  const phone = await connectTestPhone((await environment.startDesktop()).port)

  expect(await phone.sendRequest('hello', { token })).toEqual(getPayloads('hello')[0])
})

it('advertises nothing when bound to loopback', async () => {
  const advertiseHost = jest.fn()

  await environment.startDesktop({ advertiseHost })

  expect(advertiseHost).not.toHaveBeenCalled()
})

it('stores the project of the projectFile option', async () => {
  const desktop = await environment.startDesktop({ projectFile: '/music/Chase.ardour' })

  expect(desktop.services.getPreferences().bounce.projectFile).toBe('/music/Chase.ardour')
})

it('names the flag to change when the console port is in use', async () => {
  const { port } = await environment.startDesktop()

  const secondStart = environment.startDesktop({ consolePort: port })

  await expect(secondStart).rejects.toThrow(/is in use.*--console-port/)
})

it('still reports unreadable settings after a start that failed', async () => {
  const firstDesktop = await environment.startDesktop()
  writeFileSync(environment.settingsPath, '{')
  await expect(environment.startDesktop({ port: firstDesktop.port })).rejects.toThrow()
  await firstDesktop.stop()

  const { services } = await environment.startDesktop()

  expect(services.settingsStore.getStorageState().backupPath).toContain('unreadable')
})

it('refuses to share its data directory with a running instance', async () => {
  const { consoleUrl } = await environment.startDesktop()

  const secondStart = environment.startDesktop()

  await expect(secondStart).rejects.toThrow(`already running at ${consoleUrl}`)
})
