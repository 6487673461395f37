import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { PROTOCOL_VERSION } from '@levare/shared/protocol'
import { LOOPBACK_ADDRESS } from './fakeHostIdentity'

const SOCKET_OPTIONS = { allowHalfOpen: true, noDelay: true }

/** A TCP proxy on loopback that injects the faults of a network and of a newer host. */
export function createFaultProxy(getServerPort: () => number) {
  const proxyServer = createServer(SOCKET_OPTIONS, acceptSocket)
  const sockets = new Set<Socket>()
  const queuedActions: (() => void)[] = []
  let isLinkCut = false
  let protocolVersion = PROTOCOL_VERSION

  function runOrQueueAction(action: () => void) {
    if (isLinkCut) queuedActions.push(action)
    else action()
  }

  function trackSocket(socket: Socket) {
    sockets.add(socket)
    socket.on('error', () => socket.destroy())
    socket.on('close', () => sockets.delete(socket))
  }

  /** A server's frames are unmasked, and replacing one digit keeps their length fields valid. */
  function rewriteVersion(chunk: Buffer): Buffer {
    if (protocolVersion === PROTOCOL_VERSION) return chunk
    const text = chunk.toString('latin1')
    return Buffer.from(
      text.replaceAll(`"v":${PROTOCOL_VERSION},`, `"v":${protocolVersion},`),
      'latin1',
    )
  }

  function forwardSocket(
    source: Socket,
    target: Socket,
    transformChunk = (chunk: Buffer) => chunk,
  ) {
    source.on('data', (chunk) => runOrQueueAction(() => target.write(transformChunk(chunk))))
    source.on('end', () => runOrQueueAction(() => target.end()))
    source.on('close', () => runOrQueueAction(() => target.destroySoon()))
  }

  function acceptSocket(phoneSocket: Socket) {
    trackSocket(phoneSocket)
    runOrQueueAction(() => {
      if (phoneSocket.destroyed) return
      const serverSocket = connect({
        ...SOCKET_OPTIONS,
        host: LOOPBACK_ADDRESS,
        port: getServerPort(),
      })
      trackSocket(serverSocket)
      forwardSocket(phoneSocket, serverSocket)
      forwardSocket(serverSocket, phoneSocket, rewriteVersion)
    })
  }

  return {
    listen: async (port: number): Promise<number> => {
      await once(proxyServer.listen(port, LOOPBACK_ADDRESS), 'listening')
      return (proxyServer.address() as AddressInfo).port
    },
    /** Like lost Wi-Fi: data, closes and new connections stall, and neither side gets an error. */
    cutLink: () => {
      isLinkCut = true
    },
    /** Delivers what stalled, in order, as TCP retransmission does. */
    restoreLink: () => {
      isLinkCut = false
      queuedActions.splice(0).forEach((action) => action())
    },
    /** Sets `v` in every message from the host. */
    setProtocolVersion: (version: number) => {
      if (!/^\d$/.test(String(version))) {
        throw new RangeError(`version must have one digit, but is ${version}`)
      }
      protocolVersion = version
    },
    close: async () => {
      const closed = once(proxyServer.close(), 'close')
      sockets.forEach((socket) => socket.destroy())
      await closed
    },
  }
}
