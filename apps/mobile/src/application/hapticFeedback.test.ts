import {
  advanceTime,
  createLaunchedFixture,
  createStreamingFixture,
} from '../services/testing/applicationFixture'
import { PAIRING_CODE } from '../services/testing/stubNetwork'

it.each([
  [PAIRING_CODE, 'success'],
  ['000000', 'error'],
])('answers the pairing code %s with %s', async (code, expectedEffect) => {
  const { host, device, submitCode } = await createLaunchedFixture()

  await submitCode(host, code)

  expect(device.haptics.playedEffects).toEqual([expectedEffect])
})

it('plays start on Start', async () => {
  const { device } = await createStreamingFixture()

  expect(device.haptics.playedEffects.at(-1)).toBe('start')
})

it.each([
  [['stop'], 'Stop', ({ getState }) => getState('motion').stopStreaming()],
  [['tick'], 'Recenter', ({ getState }) => getState('motion').recenterOrigin()],
  [['tick'], 'Hold', ({ getState }) => getState('motion').setHeld(true)],
  [['warning'], 'lost tracking', ({ device }) => device.arTracker.setTracking('limited')],
  [['warning'], 'a silent sensor', ({ device }) => device.motionSensor.setSilent(true)],
  [['error'], 'connection loss', ({ host }) => host.stopListening()],
  [[], 'backgrounding', ({ device }) => device.appState.setForeground(false)],
])('plays %j on %s', async (expectedEffects, _name, causeEvent) => {
  const fixture = await createStreamingFixture({ mode: 'combo', holdToSend: true })
  await advanceTime(100)
  fixture.device.haptics.playedEffects.length = 0

  causeEvent(fixture)
  await advanceTime(1_000)

  expect(fixture.device.haptics.playedEffects).toEqual(expectedEffects)
})
