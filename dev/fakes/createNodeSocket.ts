import type { CreateSocket } from '@levare/mobile/src/device/network'
import { WebSocket } from 'ws'

/** A real socket for Node that, like React Native's, sends `Origin` and leaves Nagle on. */
export const createNodeSocket: CreateSocket = (url, listener) => {
  const origin = `http://${new URL(url).host}`
  const webSocket = new WebSocket(url, { origin, perMessageDeflate: false })

  // `ws` disables Nagle between its `upgrade` and `open` events.
  webSocket.once('upgrade', ({ socket }) => {
    webSocket.once('open', () => {
      socket.setNoDelay(false)
      listener.onOpen()
    })
  })
  webSocket.addEventListener('message', ({ data }) => listener.onMessage(data))
  webSocket.on('close', () => listener.onClose())
  // `close` follows every `error`, but an `error` without a listener throws.
  webSocket.on('error', () => undefined)

  return { send: (text) => webSocket.send(text), close: () => webSocket.close() }
}
