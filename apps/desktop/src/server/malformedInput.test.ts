import { phonePayloadSchemas } from '@levare/shared/protocol'
import fc from 'fast-check'
import { DEFAULT_PRESET } from '../mapping/defaultPreset'
import { createComboFrame } from '../mapping/testing/frames'
import { startServerFixture } from './testing/serverFixture'

it.each([
  ['an empty frame', ''],
  ['text that is not JSON', '{"type":'],
  ['null', 'null'],
  ['a null payload', '{"type":"motion","v":1,"payload":null}'],
  ['a numeric code', '{"type":"pair","v":1,"payload":{"deviceName":"x","code":123456}}'],
  ['an unknown type', '{"type":"reboot","v":1,"payload":{}}'],
  ['the type __proto__', '{"type":"__proto__","v":1,"payload":{"__proto__":{"ok":true}}}'],
  ['a type that only hosts send', '{"type":"bounce.state","v":1,"payload":{"phase":"idle"}}'],
  ['a newer version', '{"type":"ping","v":2,"payload":{"t":1}}'],
  ['deep nesting', '['.repeat(8_000) + ']'.repeat(8_000)],
  ['a binary frame', Buffer.from('{"type":"ping","v":1,"payload":{"t":1}}')],
])('drops %s and answers the next message', async (_name, data) => {
  const { connectPhone } = await startServerFixture()
  const phone = await connectPhone()

  phone.socket.send(data)
  await phone.sendRequest('hello')

  expect(phone.messages).toMatchObject([{ type: 'hello', payload: { ok: true } }])
})

it('keeps serving after a frame that violates the WebSocket protocol', async () => {
  const { connectPhone, connectPairedPhone } = await startServerFixture()
  const otherPhone = await connectPairedPhone()
  const phone = await connectPhone()

  phone.tcpSocket.write(Buffer.from([0xff, 0xff, 0xff]))
  await phone.closed

  expect(await otherPhone.sendRequest('ping', { t: 1 })).toEqual({ t: 1 })
})

it('answers a valid request after any sequence of arbitrary frames', async () => {
  const { connectPairedPhone } = await startServerFixture()
  const phone = await connectPairedPhone()
  const fieldNames = fc.constantFrom('token', 'deviceName', 'code', 't', 'seq', 'kind', '__proto__')
  const envelopes = fc.record({
    type: fc.constantFrom(...Object.keys(phonePayloadSchemas)),
    v: fc.constant(1),
    payload: fc.oneof(fc.jsonValue(), fc.dictionary(fieldNames, fc.jsonValue({ maxDepth: 1 }))),
  })
  const frames = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.uint8Array(),
    envelopes.map(JSON.stringify),
  )

  const property = fc.asyncProperty(fc.array(frames), async (sequence) => {
    jest.advanceTimersByTime(100)
    sequence.forEach((frame) => phone.socket.send(frame))
    const reply = await phone.sendRequest('bounce.cancel', { id: 'unknown' })
    expect(reply).toEqual({ ok: false, error: 'invalidPhase' })
  })

  await fc.assert(property, { seed: 1, numRuns: 200 })
})

it('produces valid MIDI data bytes for any finite motion values', async () => {
  const { connectPairedPhone, midiMessages } = await startServerFixture({ preset: DEFAULT_PRESET })
  const phone = await connectPairedPhone()
  const numbers = fc.double({ noNaN: true, noDefaultInfinity: true })
  const samples = fc.sample(fc.tuple(numbers, numbers), { seed: 1, numRuns: 200 })

  for (const [pitch, y] of samples) await phone.sendFrames(createComboFrame({ pitch }, { y }))

  expect(midiMessages.length).toBeGreaterThan(50)
  expect(midiMessages.filter(([, , value]) => (value & 0x7f) !== value)).toEqual([])
})
