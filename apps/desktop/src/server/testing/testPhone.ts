import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import { encodeMessage } from '@levare/shared/protocol'
import { WebSocket } from 'ws'

/** A protocol client on loopback that records everything that the host sends. */
export async function connectTestPhone(port, socketOptions = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}`, socketOptions)
  const messages = []
  let nextSeq = 0
  let tcpSocket
  socket.on('upgrade', (response) => (tcpSocket = response.socket))
  socket.on('message', (data) => messages.push(JSON.parse(data)))
  const closed = new Promise((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }))
  })
  await once(socket, 'open')

  function getPayloads(type) {
    return messages.filter((message) => message.type === type).map(({ payload }) => payload)
  }

  function sendMessage(type, payload) {
    socket.send(encodeMessage({ type, payload }))
  }

  async function sendRequest(type, payload = {}) {
    const replyIndex = getPayloads(type).length
    sendMessage(type, payload)
    while (getPayloads(type).length === replyIndex) await once(socket, 'message')
    return getPayloads(type)[replyIndex]
  }

  /** Resolves when the host has handled all earlier messages, and its output has arrived. */
  async function waitForHost() {
    await sendRequest('ping', { t: 0 })
    await setImmediate()
    await sendRequest('ping', { t: 0 })
  }

  /** Sends `frames` in one TCP write, so they arrive together. */
  async function sendFrames(...frames) {
    tcpSocket.cork()
    frames.forEach((frame) => sendMessage('motion', { seq: nextSeq++, t: 0, ...frame }))
    tcpSocket.uncork()
    await waitForHost()
  }

  return {
    socket,
    tcpSocket,
    messages,
    closed,
    getPayloads,
    sendMessage,
    sendRequest,
    sendFrames,
    waitForHost,
  }
}
