import { createMemoryDeviceStorage } from '@levare/dev/fakehost/fakeServer'
import { createDeviceRegistry } from './deviceRegistry'
import { createPairingService } from './pairingService'

const WRONG_CODE = '999999'

beforeEach(() => jest.useFakeTimers())

function createFixture() {
  let nextCode = 100_000
  const service = createPairingService({
    deviceRegistry: createDeviceRegistry(createMemoryDeviceStorage()),
    generatePairingCode: () => String(nextCode++),
  })
  const submitCode = (code) => service.handleRequest({ deviceName: 'Phone', code }, {})
  const submitCorrectCode = () => submitCode(service.getState().code)
  const submitWrongCodes = (count) => Array.from({ length: count }, () => submitCode(WRONG_CODE))

  function waitOutLocks(lockCount) {
    for (let index = 0; index < lockCount; index++) {
      submitWrongCodes(5)
      jest.advanceTimersByTime(60_000)
    }
  }

  return { service, submitCode, submitCorrectCode, submitWrongCodes, waitOutLocks }
}

it('counts down the attempts and locks at the fifth failure', () => {
  const { submitWrongCodes } = createFixture()

  const replies = submitWrongCodes(5)

  expect(replies).toEqual([
    { ok: false, error: 'wrongCode', remainingAttempts: 4 },
    { ok: false, error: 'wrongCode', remainingAttempts: 3 },
    { ok: false, error: 'wrongCode', remainingAttempts: 2 },
    { ok: false, error: 'wrongCode', remainingAttempts: 1 },
    { ok: false, error: 'pairingLocked', retryAfterMs: 60_000 },
  ])
})

it('refuses the correct code while locked, with the remaining time', () => {
  const { submitWrongCodes, submitCorrectCode } = createFixture()
  submitWrongCodes(5)

  jest.advanceTimersByTime(45_000)

  expect(submitCorrectCode()).toEqual({ ok: false, error: 'pairingLocked', retryAfterMs: 15_000 })
})

it('allows five new attempts after a lock', () => {
  const { waitOutLocks, submitCode } = createFixture()

  waitOutLocks(1)

  expect(submitCode(WRONG_CODE).remainingAttempts).toBe(4)
})

it('replaces the code after a success', () => {
  const { service, submitCode } = createFixture()
  const { code } = service.getState()

  submitCode(code)

  expect(submitCode(code).error).toBe('wrongCode')
})

it('replaces the code after a lock', () => {
  const { service, submitCode, waitOutLocks } = createFixture()
  const { code } = service.getState()

  waitOutLocks(1)

  expect(submitCode(code).error).toBe('wrongCode')
})

it('disables pairing after three locks in a row', () => {
  const { waitOutLocks, submitCorrectCode } = createFixture()

  waitOutLocks(3)

  expect(submitCorrectCode()).toEqual({ ok: false, error: 'pairingDisabled' })
})

it('restarts the lock count after a success', () => {
  const { waitOutLocks, submitCorrectCode } = createFixture()
  waitOutLocks(2)
  submitCorrectCode()

  waitOutLocks(2)

  expect(submitCorrectCode().ok).toBe(true)
})

it('pairs again after enablePairing', () => {
  const { service, waitOutLocks, submitCorrectCode } = createFixture()
  waitOutLocks(3)

  service.enablePairing()

  expect(submitCorrectCode().ok).toBe(true)
})

it('keeps the requesting device when another connection closes', () => {
  const { service } = createFixture()
  service.handleRequest({ deviceName: 'Pixel' }, {})

  service.cancelRequest({})

  expect(service.getState().requestingDeviceName).toBe('Pixel')
})

it.each([
  ['keeps ordinary text in', 'Zoë’s <iPhone> 🎻', 'Zoë’s <iPhone> 🎻'],
  ['removes control characters from', '\u001b[2JPix\nel\u202e', '[2JPixel'],
  ['truncates', 'x'.repeat(1_000), 'x'.repeat(64)],
  ['substitutes a default for', '  ', 'Phone'],
])('%s the device name', (_name, deviceName, expectedName) => {
  const { service } = createFixture()

  service.handleRequest({ deviceName }, {})

  expect(service.getState().requestingDeviceName).toBe(expectedName)
})
