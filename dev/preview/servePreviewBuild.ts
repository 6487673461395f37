import type { AddressInfo } from 'node:net'
import { LOOPBACK_ADDRESS } from '../fakehost/fakeHostIdentity'

/** Serves the output of `npm run build:pages` on a free loopback port. */
export async function servePreviewBuild() {
  const { preview } = await import('vite')
  const server = await preview({
    root: __dirname,
    configFile: false,
    preview: { host: LOOPBACK_ADDRESS, port: 0 },
  })
  const { port } = server.httpServer.address() as AddressInfo
  return { origin: `http://${LOOPBACK_ADDRESS}:${port}`, close: () => server.close() }
}
