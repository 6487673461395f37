import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { DEFAULT_PRESET } from '@levare/desktop/src/mapping/defaultPreset'
import { createFakeMidiDriver } from '@levare/desktop/src/midi/testing/fakeMidiDriver'
import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import { lockPairing, requestPairing } from './fixtures'
import {
  clickButton,
  openBouncer,
  openPage,
  openSets,
  openStreaming,
  rewriteHostMessages,
  startPreflight,
  startRun,
  type Context,
} from './stateSteps'

/** Each function drives a new desktop's console to one state, in any language. */
export const consoleStates: Record<string, (context: Context) => Promise<unknown>> = {
  'first start': (context) => openPage(context, 'connect'),
  async 'pairing request'(context) {
    const desktop = await openPage(context, 'connect')
    await pairTestPhone(desktop, 'Pixel 9')
    const tablet = await pairTestPhone(desktop, 'iPad Pro of the scoring stage in Babelsberg')
    tablet.socket.close()
    await requestPairing(desktop)
    await context.page.getByText('Mara’s iPhone').waitFor()
  },
  async 'pairing locked'(context) {
    await lockPairing(await openPage(context, 'connect'))
    await context.page.getByRole('timer').waitFor()
  },
  async 'pairing disabled'(context) {
    await rewriteHostMessages(context, '"status":"ready"', '"status":"disabled"')
    await openPage(context, 'connect')
  },
  async 'render error'(context) {
    await rewriteHostMessages(context, '"phones":[]', '"phones":null')
    await context.page.goto((await context.environment.startDesktop()).consoleUrl)
    await context.page.getByText(context.text.host.errorTitle).waitFor()
  },
  async 'host stopped'(context) {
    const desktop = await openPage(context, 'connect')
    await desktop.stop()
    await context.page.getByText(context.text.host.stoppedTitle).waitFor()
  },
  async 'mappings with notices'(context) {
    const { settingsPath } = context.environment
    writeFileSync(settingsPath, '{')
    const midiDriver = createFakeMidiDriver({ isAvailable: false })
    await requestPairing(await openPage(context, 'mappings', { midiDriver }))
    rmSync(settingsPath)
    mkdirSync(settingsPath)
    await clickButton(context, context.text.mappings.mute)
    await context.page.getByText(context.text.notices.saveAgain).waitFor()
  },
  streaming: openStreaming,
  'tracking lost': (context) => openStreaming(context, 'limited'),
  async 'mapping editor with an invalid field'(context) {
    await openStreaming(context)
    await clickButton(context, 'Solo')
    await clickButton(context, 'Modulation')
    await context.page.getByLabel(context.text.fields.controller).fill('300')
    await context.page.keyboard.press('Enter')
  },
  async calibration(context) {
    await openStreaming(context)
    await clickButton(context, 'Modulation')
    await clickButton(context, context.text.calibration.start)
  },
  async 'empty preset'(context) {
    const { services } = await openPage(context, 'mappings')
    services.updatePreferences({ presets: [{ ...DEFAULT_PRESET, mappings: [] }] })
    await context.page.getByText(context.text.mappings.emptyTitle).waitFor()
  },
  async 'preset without a name'(context) {
    await openPage(context, 'mappings')
    await clickButton(context, context.text.presets.create)
    await clickButton(context, context.text.actions.save)
    await context.page.getByRole('alert').waitFor()
  },
  'no articulation sets': (context) => openPage(context, 'articulation'),
  'articulation sets': openSets,
  async 'set editor'(context) {
    await openSets(context)
    await clickButton(context, context.text.actions.edit)
  },
  async learn(context) {
    await consoleStates['set editor'](context)
    await clickButton(context, context.text.articulation.learn)
    await context.page.getByText(context.text.articulation.listening).waitFor()
  },
  'no project': (context) => openPage(context, 'bouncer'),
  async 'bouncer idle with an invalid pattern'(context) {
    await openBouncer(context)
    await context.page.getByLabel(context.text.bounceSetup.pattern).fill('{track}')
  },
  async 'project picker'(context) {
    await openBouncer(context)
    await clickButton(context, context.text.bounceSetup.projectFile.label)
    await context.page.getByText('interchange').waitFor()
  },
  async 'export directory picker'(context) {
    await openBouncer(context)
    await clickButton(context, context.text.bounceSetup.exportDirectory.unset)
    await clickButton(context, 'plugins')
    await context.page.getByText(context.text.bounceSetup.exportDirectory.empty).waitFor()
  },
  async 'new directory with an invalid name'(context) {
    await consoleStates['export directory picker'](context)
    await clickButton(context, context.text.pathDialog.newDirectory)
    await context.page.getByLabel(context.text.pathDialog.newName).fill('Reel 1/2')
    await context.page.keyboard.press('Enter')
    await context.page.getByRole('alert').waitFor()
  },
  'preflight running': (context) => startPreflight(context, 'stalledPreflight', 'Harp 2'),
  'preflight failed': (context) => startPreflight(context, 'failingPreflight', 'Strings.wav'),
  async 'preflight passed'(context) {
    await startPreflight(context, 'cleanPass')
    await clickButton(context, context.text.job.routing.title)
    await context.page.getByLabel(context.text.job.routing.search).fill('violins')
  },
  'real run': (context) => startRun(context, 'stalledRound', '65%'),
  async 'cancel confirmation'(context) {
    await consoleStates['real run'](context)
    await clickButton(context, context.text.actions.cancel)
  },
  'run error': (context) => startRun(context, 'runError', context.text.job.summary.error),
  completed: (context) => startRun(context, 'longNames', context.text.job.summary.completed),
  settings: (context) => openPage(context, 'settings'),
  async 'MIDI port errors'(context) {
    const { services, midiDriver } = await openPage(context, 'settings')
    midiDriver.system.busyPortNames = ['Keystation 88']
    services.updatePreferences({ midi: { outputPort: 'MIDISport', inputPort: 'Keystation 88' } })
    await context.page.getByText(context.text.settings.portErrors.missing).waitFor()
  },
  'no virtual ports': (context) =>
    openPage(context, 'settings', {
      midiDriver: createFakeMidiDriver({ canCreateVirtualPorts: false }),
    }),
  'no MIDI system': (context) =>
    openPage(context, 'settings', { midiDriver: createFakeMidiDriver({ isAvailable: false }) }),
}
