import { DEFAULT_PORT } from '@levare/shared/protocol'
import { FAKE_PAIRING_CODE, LOOPBACK_ADDRESS } from '../fakehost/fakeHostIdentity'
import { startFakeHost } from '../fakehost/startFakeHost'
import { HOST_COMMAND_EVENT, type HostCommand } from './hostCommand'
import { runHostCommand } from './runHostCommand'

const PREVIEW_PORT = 5173
const PREVIEW_ORIGIN = `http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}`

async function main() {
  const host = await startFakeHost({
    port: DEFAULT_PORT,
    allowedOrigins: [PREVIEW_ORIGIN, `http://localhost:${PREVIEW_PORT}`],
  })

  const { createServer } = await import('vite')
  const server = await createServer({
    root: __dirname,
    clearScreen: false,
    server: { host: LOOPBACK_ADDRESS, port: PREVIEW_PORT, strictPort: true },
  })
  server.ws.on(HOST_COMMAND_EVENT, (command: HostCommand) => runHostCommand(host, command))
  await server.listen()

  console.log(`Levare preview:  ${PREVIEW_ORIGIN}/`)
  console.log(`Fake host:       ${host.address}:${host.port}`)
  console.log(`Pairing code:    ${FAKE_PAIRING_CODE}`)
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
