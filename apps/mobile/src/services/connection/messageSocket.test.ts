import { encodeMessage, limits } from '@levare/shared/protocol'
import { openMessageSocket } from './messageSocket'

function createSocketFixture() {
  const rawSocket = { send: jest.fn(), close: jest.fn() }
  const createSocket = jest.fn(() => rawSocket)
  const callbacks = { onOpen: jest.fn(), onMessage: jest.fn(), onEnd: jest.fn() }
  const endpoint = { address: '127.0.0.1', port: 9473 }
  const socket = openMessageSocket({ createSocket, endpoint, ...callbacks })
  return { socket, rawSocket, listener: createSocket.mock.calls[0][1], ...callbacks }
}

function encodePerformance(technique) {
  return encodeMessage({ type: 'perf', payload: { articulationSet: '', technique, ccValues: [] } })
}

it('closes a socket that opens after it was abandoned, and reports nothing', () => {
  const { socket, rawSocket, listener, onOpen, onMessage, onEnd } = createSocketFixture()
  socket.close()
  rawSocket.close.mockClear()

  listener.onOpen()
  listener.onMessage(encodePerformance('Legato'))
  listener.onClose()

  expect(rawSocket.close).toHaveBeenCalledTimes(1)
  expect([onOpen, onMessage, onEnd].flatMap(({ mock }) => mock.calls)).toEqual([])
})

it('sends nothing while connecting', () => {
  const { socket, rawSocket } = createSocketFixture()

  socket.send({ type: 'ping', payload: { t: 0 } })

  expect(rawSocket.send).not.toHaveBeenCalled()
})

it('accepts a message of exactly 8 MiB', () => {
  const { listener, onMessage } = createSocketFixture()
  const paddingLength = limits.maxHostMessageBytes - encodePerformance('').length
  listener.onOpen()

  listener.onMessage(encodePerformance('a'.repeat(paddingLength)))

  expect(onMessage).toHaveBeenCalledTimes(1)
})

it.each([
  ['a', limits.maxHostMessageBytes],
  ['ö', limits.maxHostMessageBytes / 2],
])('drops a message with more than 8 MiB of "%s"', (character, count) => {
  const { listener, onMessage, onEnd } = createSocketFixture()
  listener.onOpen()

  listener.onMessage(encodePerformance(character.repeat(count)))

  expect(onMessage).toHaveBeenCalledTimes(0)
  expect(onEnd).not.toHaveBeenCalled()
})
