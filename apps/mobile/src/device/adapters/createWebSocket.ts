import type { CreateSocket } from '../network'

export const createWebSocket: CreateSocket = (url, listener) => {
  const webSocket = new WebSocket(url)
  webSocket.onopen = () => listener.onOpen()
  webSocket.onmessage = (event) => listener.onMessage(event.data)
  // The `error` event carries no detail and is always followed by `close`.
  webSocket.onclose = () => listener.onClose()

  return {
    send: (text) => webSocket.send(text),
    close: () => webSocket.close(),
  }
}
