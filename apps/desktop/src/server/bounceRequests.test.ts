import { startServerFixture } from './testing/serverFixture'

const PREFLIGHT_DURATION_MS = 5_000

async function startPreflightFixture() {
  const fixture = await startServerFixture()
  const phone = await fixture.connectPairedPhone()
  await phone.sendRequest('bounce.start', { kind: 'mainPresets' })
  return { ...fixture, phone, getJob: () => phone.getPayloads('bounce.state').at(-1) }
}

it('reports an idle host after authentication', async () => {
  const { connectPairedPhone } = await startServerFixture()

  const phone = await connectPairedPhone()

  expect(phone.getPayloads('bounce.state')).toEqual([{ phase: 'idle' }])
})

it('restores the whole job after authentication, state before rows', async () => {
  const { connectPairedPhone } = await startPreflightFixture()
  await jest.advanceTimersByTimeAsync(PREFLIGHT_DURATION_MS)

  const { messages } = await connectPairedPhone()

  const types = new Set(messages.map(({ type }) => type).filter((type) => type !== 'ping'))
  expect([...types]).toEqual([
    'pair',
    'hello',
    'perf',
    'bounce.state',
    'bounce.validation',
    'bounce.routing',
  ])
})

it('does not repeat the snapshot for a repeated hello', async () => {
  const { connectPairedPhone } = await startServerFixture()
  const phone = await connectPairedPhone()

  await phone.sendRequest('hello', { token: phone.token })
  await phone.waitForHost()

  expect(phone.getPayloads('bounce.state')).toHaveLength(1)
})

it('sends job updates to every authenticated phone', async () => {
  const { connectPairedPhone } = await startPreflightFixture()
  const otherPhone = await connectPairedPhone()

  await jest.advanceTimersByTimeAsync(PREFLIGHT_DURATION_MS)
  await otherPhone.waitForHost()

  expect(otherPhone.getPayloads('bounce.state').at(-1).phase).toBe('preflightPassed')
})

it('answers a second bounce.start with busy', async () => {
  const { phone } = await startPreflightFixture()

  const reply = await phone.sendRequest('bounce.start', { kind: 'selection' })

  expect(reply).toEqual({ ok: false, error: 'busy' })
})

it('starts the real run on bounce.run', async () => {
  const { phone, getJob } = await startPreflightFixture()
  await jest.advanceTimersByTimeAsync(PREFLIGHT_DURATION_MS)

  await phone.sendRequest('bounce.run', { id: getJob().id })

  expect(getJob().phase).toBe('runRunning')
})

it('cancels the job on bounce.cancel', async () => {
  const { phone, getJob } = await startPreflightFixture()

  await phone.sendRequest('bounce.cancel', { id: getJob().id })

  expect(getJob().phase).toBe('cancelled')
})

it.each([
  [true, { ok: true }],
  [false, { ok: false, error: 'openFailed' }],
])('reports whether the export directory opened: %s', async (canOpen, expectedReply) => {
  const { connectPairedPhone, bounceEngine } = await startServerFixture()
  const phone = await connectPairedPhone()
  bounceEngine.setCanOpenExportDirectory(canOpen)

  const reply = await phone.sendRequest('host.openExportFolder')

  expect(reply).toEqual(expectedReply)
})
