import { encodeMessage } from '@levare/shared/protocol'
import { formatSocketUrl } from '../connection/hostAddress'

export const PAIRING_CODE = '123456'

const deliver = (action) => void Promise.resolve().then(action)

/** A host in memory, for tests with fake timers or faults that the real server never produces. */
function createStubHost(description, sockets) {
  const identity = { ok: true, hostId: description.id, hostName: description.name }
  const getOpenSockets = () => sockets.filter((socket) => socket.host === host && !socket.isClosed)

  const host = {
    ...description,
    token: `token-of-${description.id}`,
    /** While false, packets are dropped in both directions and neither side gets an error. */
    isReachable: true,
    /** While false, each connection attempt is refused. */
    isListening: true,
    bounceState: { phase: 'idle' },
    receivedMessages: [],
    /** Returns the reply payload for each request type. Other requests stay unanswered. */
    replies: {
      hello: ({ token }) =>
        token === undefined || token === host.token
          ? identity
          : { ok: false, error: 'tokenRefused' },
      pair: ({ code }) => {
        if (code === undefined) return { ok: true }
        if (code === PAIRING_CODE) return { ok: true, token: host.token }
        return { ok: false, error: 'wrongCode', remainingAttempts: 4 }
      },
      ping: (payload) => payload,
    },
    getPayloads: (type) =>
      host.receivedMessages.flatMap((message) => (message.type === type ? [message.payload] : [])),
    sendData: (data) => getOpenSockets().forEach(({ listener }) => listener.onMessage(data)),
    sendMessage: (type, payload) => host.sendData(encodeMessage({ type, payload })),
    setBounceState(state) {
      host.bounceState = state
      if (host.isReachable) host.sendMessage('bounce.state', state)
    },
    closeSockets: () => getOpenSockets().forEach(({ listener }) => listener.onClose()),
    stopListening() {
      host.isListening = false
      host.closeSockets()
    },
  }
  return host
}

function answerRequest({ host, listener }, { type, payload }) {
  const sendReply = (message) => deliver(() => listener.onMessage(encodeMessage(message)))
  const reply = host.replies[type]?.(payload)
  if (reply) sendReply({ type, payload: reply })
  if (reply?.ok && payload.token && host.bounceState) {
    sendReply({ type: 'bounce.state', payload: host.bounceState })
  }
}

/** Connects `createSocket` to stub hosts. No real socket is opened. */
export function createStubNetwork() {
  const hosts = []
  const sockets = []

  function createSocket(url, listener) {
    const host = hosts.findLast((candidate) => formatSocketUrl(candidate) === url)
    const socket = { url, host, listener, createdAtMs: Date.now(), isClosed: false }
    sockets.push(socket)
    if (host?.isReachable) deliver(host.isListening ? listener.onOpen : listener.onClose)

    return {
      send(text) {
        if (!host.isReachable) return
        host.receivedMessages.push(JSON.parse(text))
        answerRequest(socket, JSON.parse(text))
      },
      close() {
        socket.isClosed = true
      },
    }
  }

  function addHost(description) {
    hosts.push(createStubHost(description, sockets))
    return hosts.at(-1)
  }

  return {
    createSocket,
    addHost,
    sockets,
    countOpenSockets: () => sockets.filter(({ isClosed }) => !isClosed).length,
  }
}
