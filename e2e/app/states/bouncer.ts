import { DOUBLE_TAP_INTERVAL_MS } from '@levare/mobile/src/services/bounce/bounceRequests'
import type { AppDriver } from '../appDriver'
import type { AppStates } from './AppStates'

async function runPreflight(app: AppDriver, scenario, expectedText: string) {
  await app.startPreflight(scenario)
  await app.expectText(expectedText)
}

async function runBounce(app: AppDriver, scenario, expectedText: string | RegExp) {
  await app.startPreflight(scenario)
  await app.pressButton('Start real run')
  await app.expectText(expectedText)
}

const stallRun = (app: AppDriver) => runBounce(app, 'stalledRound', '65%')

export const bouncerStates: AppStates = {
  'no host': (app) => app.openTab('Bouncer'),
  idle: (app) => app.openBouncer(),
  'preflight running': (app) => runPreflight(app, 'stalledPreflight', '33%'),
  passed: (app) => runPreflight(app, 'cleanPass', 'Preflight passed'),
  'passed with warnings': (app) => runPreflight(app, 'default', 'Passed with 1 warning'),
  failed: (app) => runPreflight(app, 'failingPreflight', '1 check failed'),
  'nothing selected': async (app) => {
    await app.openBouncer()
    await app.pressButton('Preflight Selection')
    await app.expectText('1 check failed')
  },
  'run with 4 rounds': stallRun,
  'run with 30 rounds': async (app) => {
    await runPreflight(app, 'largeTemplate', 'Preflight passed')
    app.host.bounceController.subscribe(({ payload }) => {
      if (payload.roundIndex === 12) app.host.bounceEngine.setSpeedFactor(0.02)
    })
    await app.pressButton('Start real run')
    await app.expectText('Round 12 of 30')
  },
  'cancel confirmation': async (app) => {
    await stallRun(app)
    await app.page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS)
    await app.pressButton('Cancel')
  },
  completed: (app) => runBounce(app, 'default', 'Bounce complete'),
  cancelled: async (app) => {
    await bouncerStates['cancel confirmation'](app)
    await app.pressButton('Cancel run')
    await app.expectText('Run a preflight to start again')
  },
  'host error': (app) => runBounce(app, 'runError', 'Bounce failed'),
  interrupted: async (app) => {
    await stallRun(app)
    await app.host.restart()
    await app.expectText('The bounce was interrupted')
  },
  busy: async (app) => {
    await bouncerStates['preflight running'](app)
    await app.controlPreview(({ application }) =>
      application.stores.bounce.setState({ requestError: 'busy' }),
    )
    await app.expectText('A bounce is already running')
  },
  'connection lost': async (app) => {
    await stallRun(app)
    await app.cutLink()
  },
  'notifications off': async (app) => {
    await app.openBouncer()
    await app.openTab('Settings')
    await app.page.getByRole('switch', { name: 'Notifications' }).click()
    await app.openTab('Bouncer')
  },
  'notifications denied': async (app) => {
    await app.controlPreview(({ device }) =>
      device.permissions.setAnswer('notifications', 'denied'),
    )
    await stallRun(app)
  },
  'export directory opened': async (app) => {
    await bouncerStates.completed(app)
    await app.pressButton('Open export folder on Mac')
    await app.expectText('Opened on the Mac')
  },
  'export directory failed': async (app) => {
    app.host.bounceEngine.setCanOpenExportDirectory(false)
    await app.openBouncer()
    await app.pressButton('Open export folder on Mac')
    await app.pinButton(/couldn’t open it/)
  },
  'long names': (app) => runPreflight(app, 'longNames', 'Passed with 1 warning'),
}
