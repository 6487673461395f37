import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import type { english } from '@levare/desktop/console/src/i18n/en'
import { horns, violins } from '@levare/desktop/src/articulation/testing/orchestraSets'
import { DEFAULT_PRESET } from '@levare/desktop/src/mapping/defaultPreset'
import { createFakeMidiDriver } from '@levare/desktop/src/midi/testing/fakeMidiDriver'
import { pairTestPhone, type DesktopEnvironment } from '@levare/desktop/src/testing/testDesktop'
import type { Page } from '@playwright/test'
import { createProjectFile, lockPairing, openConsole, requestPairing } from './fixtures'

type Context = { page: Page; environment: DesktopEnvironment; text: typeof english }

async function openPage({ page, environment }: Context, pageName: string, overrides = {}) {
  const desktop = await environment.startDesktop(overrides)
  await openConsole(page, desktop, pageName)
  return desktop
}

function clickButton({ page }: Context, name: string) {
  return page.getByRole('button', { name }).first().click()
}

async function openStreaming(context: Context) {
  const phone = await pairTestPhone(await openPage(context, 'mappings'))
  await phone.streamPose(
    { pitch: 0.18, roll: -0.21, yaw: 0.24, ax: 0.3, ay: -0.12, az: 0.5 },
    { x: 0.02, y: 0.08, z: -0.03, tracking: 'normal' },
  )
  await context.page.getByTestId('curve-point').first().waitFor()
}

async function openSets(context: Context) {
  const { services } = await openPage(context, 'articulation')
  services.updatePreferences({ articulationSets: [horns, violins] })
  services.articulationTracker.selectArticulation('violins', 'Legato con sordino')
  await context.page.getByRole('button', { pressed: true }).waitFor()
}

function openBouncer(context: Context) {
  return openPage(context, 'bouncer', { projectFile: createProjectFile(context.environment) })
}

async function startPreflight(context: Context, scenario, expectedText = '.wav') {
  const { bounceEngine } = await openBouncer(context)
  bounceEngine.setScenario(scenario)
  await clickButton(context, 'Preflight Main Presets')
  await context.page.getByRole('listitem').getByText(expectedText).first().waitFor()
}

async function startRun(context: Context, scenario, expectedText: string) {
  await startPreflight(context, scenario)
  await clickButton(context, context.text.bouncer.startRun)
  await context.page.getByText(expectedText).waitFor()
}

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
  'bouncer idle': openBouncer,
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
  'preflight running': (context) => startPreflight(context, 'stalledPreflight', 'Harp 2'),
  'preflight failed': (context) => startPreflight(context, 'failingPreflight', 'Strings.wav'),
  async 'preflight passed'(context) {
    await startPreflight(context, 'cleanPass')
    await clickButton(context, context.text.bouncer.routingMap)
    await context.page.getByLabel(context.text.bouncer.search).fill('violins')
  },
  'real run': (context) => startRun(context, 'stalledRound', '65%'),
  async 'cancel confirmation'(context) {
    await consoleStates['real run'](context)
    await clickButton(context, context.text.actions.cancel)
  },
  'run error': (context) => startRun(context, 'runError', context.text.bouncer.phases.error),
  completed: (context) => startRun(context, 'longNames', context.text.bouncer.phases.completed),
  settings: (context) => openPage(context, 'settings'),
  'no virtual ports': (context) =>
    openPage(context, 'settings', {
      midiDriver: createFakeMidiDriver({ canCreateVirtualPorts: false }),
    }),
  'no MIDI system': (context) =>
    openPage(context, 'settings', { midiDriver: createFakeMidiDriver({ isAvailable: false }) }),
}
