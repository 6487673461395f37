import type { AppDriver } from '../appDriver'
import type { AppStates } from './AppStates'

const selectMode = (app: AppDriver, name: string) =>
  app.page.getByRole('radio', { name, exact: true }).click()

export async function startStreaming(app: AppDriver, mode = 'Sensor') {
  await app.pairHost()
  await selectMode(app, mode)
  await app.pressButton('Start streaming')
}

export const motionStates: AppStates = {
  'no host': (app) => app.openTab('Motion'),
  'ready, camera not asked': (app) => app.pairHost(),
  'streaming Sensor': (app) => startStreaming(app),
  'streaming AR': (app) => startStreaming(app, 'AR'),
  'streaming Combo': (app) => startStreaming(app, 'Combo'),
  'hold pad idle': async (app) => {
    await startStreaming(app, 'Combo')
    await app.page.getByRole('switch', { name: 'Hold to send' }).click()
  },
  'hold pad held': async (app) => {
    await startStreaming(app)
    await app.page.getByRole('switch', { name: 'Hold to send' }).click()
    // A resize to two panes remounts the pad, which releases it.
    await app.controlPreview(
      ({ application }) =>
        void setInterval(() => application.stores.motion.getState().setHeld(true), 50),
    )
  },
  reconnecting: async (app) => {
    await startStreaming(app)
    await app.cutLink()
  },
  offline: async (app) => {
    await motionStates.reconnecting(app)
    await app.page.clock.fastForward(60_000)
    await app.expectText('Resume streaming')
  },
  'awaiting resume': async (app) => {
    await motionStates.offline(app)
    app.host.restoreLink()
    await app.controlPreview(({ device }) => device.appState.setForeground(true))
    await app.expectText('Connected again')
  },
  'camera denied': async (app) => {
    await app.pairHost()
    await app.controlPreview(({ device }) => device.permissions.setAnswer('camera', 'denied'))
    await selectMode(app, 'AR')
  },
  'AR disclosure': async (app) => {
    await app.pairHost()
    await app.controlPreview(({ device }) => device.arTracker.setRequiresDisclosure(true))
    await selectMode(app, 'AR')
  },
  'no AR support': async (app) => {
    await app.pairHost()
    await app.controlPreview(({ device }) => {
      device.arTracker.setSupported(false)
      device.appState.setForeground(true)
    })
  },
  'AR starting': async (app) => {
    await app.controlPreview(({ device }) => device.arTracker.setTracking('limited'))
    await startStreaming(app, 'AR')
  },
  'tracking lost': async (app) => {
    await startStreaming(app, 'Combo')
    await app.page.waitForFunction(
      () => window.preview.application.stores.motion.getState().arStatus === 'tracking',
    )
    await app.controlPreview(({ device }) => device.arTracker.setTracking('limited'))
    await app.expectText('Tracking lost')
  },
  'camera in use': async (app) => {
    await app.controlPreview(({ device }) => device.arTracker.setFailure('cameraUnavailable'))
    await startStreaming(app, 'AR')
  },
  'sensor missing': async (app) => {
    await app.pairHost()
    await app.controlPreview(({ device }) => device.motionSensor.setAvailable(false))
  },
  'sensor silent': async (app) => {
    await startStreaming(app)
    await app.controlPreview(({ device }) => device.motionSensor.setSilent(true))
    await app.expectText('stopped reporting')
  },
  'no articulation, 0 CCs': async (app) => {
    app.host.setArticulation({ articulationSet: '', technique: '' })
    app.host.setCcCount(0)
    await app.pairHost()
  },
  'long names, 16 CCs': async (app) => {
    app.host.setArticulation({
      articulationSet: 'Chamber Strings, Violoncelli divisi (close mix)',
      technique: 'Tremolo sul ponticello into ordinario',
    })
    app.host.setCcCount(16)
    await startStreaming(app)
  },
}
