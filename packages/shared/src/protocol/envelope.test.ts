import fc from 'fast-check'
import { decodeHostMessage, decodePhoneMessage, encodeMessage } from './envelope'
import { hostPayloadSchemas, phonePayloadSchemas } from './messages'

it('encodes the envelope as type, v and payload', () => {
  expect(encodeMessage({ type: 'ping', payload: { t: 5 } })).toBe(
    '{"type":"ping","v":1,"payload":{"t":5}}',
  )
})

it('decodes a bounce.state without its optional fields', () => {
  const payload = {
    id: 'j7',
    kind: 'selection',
    phase: 'preflightRunning',
    roundIndex: 2,
    roundCount: 5,
    percent: 40,
  }

  const result = decodeHostMessage(JSON.stringify({ type: 'bounce.state', v: 1, payload }))

  expect(result).toEqual({ kind: 'message', message: { type: 'bounce.state', payload } })
})

it('removes unknown fields', () => {
  const result = decodePhoneMessage('{"type":"ping","v":1,"id":3,"payload":{"t":5,"extra":true}}')

  expect(result.message).toEqual({ type: 'ping', payload: { t: 5 } })
})

it('takes no field from __proto__', () => {
  const result = decodePhoneMessage('{"type":"hello","v":1,"payload":{"__proto__":{"token":"a"}}}')

  expect(result.message.payload.token).toBeUndefined()
})

it('keeps a failure whose error is unknown', () => {
  const result = decodeHostMessage('{"type":"pair","v":1,"payload":{"ok":false,"error":"quota"}}')

  expect(result.message.payload).toEqual({ ok: false, error: 'unknown' })
})

it.each(['{"v":2}', '{"type":"perf","v":2,"payload":"changed"}'])(
  'reports the newer version of %s',
  (text) => {
    expect(decodeHostMessage(text)).toEqual({ kind: 'newerVersion' })
  },
)

it.each([
  ['text that is not JSON', '{"type"'],
  ['an array', '[]'],
  ['a missing version', '{"type":"ping","payload":{"t":1}}'],
  ['a version given as a string', '{"type":"ping","v":"2","payload":{"t":1}}'],
  ['version 0', '{"type":"ping","v":0,"payload":{"t":1}}'],
  ['a missing payload', '{"type":"ping","v":1}'],
  ['a property of Object.prototype as the type', '{"type":"constructor","v":1,"payload":{}}'],
  ['a number that overflows', '{"type":"ping","v":1,"payload":{"t":1e999}}'],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
])('reports %s as invalid', (_name, text) => {
  expect(decodeHostMessage(text)).toEqual({ kind: 'invalid' })
})

it.each([
  ['phone', decodePhoneMessage, phonePayloadSchemas],
  ['host', decodeHostMessage, hostPayloadSchemas],
])('never throws on an arbitrary payload from the %s', (_sender, decodeMessage, schemas) => {
  const types = fc.constantFrom(...Object.keys(schemas))

  const property = fc.property(types, fc.jsonValue(), (type, payload) => {
    expect(decodeMessage(encodeMessage({ type, payload })).kind).toMatch(/^(message|invalid)$/)
  })

  fc.assert(property, { seed: 1, numRuns: 500 })
})
