import { WILDCARD_ADDRESS } from '@levare/desktop/src/discovery/addresses'
import { advertiseHost } from '@levare/desktop/src/discovery/advertiseHost'
import { DEFAULT_PORT } from '@levare/shared/protocol'
import { Command } from 'commander'
import {
  FAKE_HOST_ID,
  FAKE_HOST_NAME,
  FAKE_PAIRING_CODE,
  LOOPBACK_ADDRESS,
} from './fakeHostIdentity'
import { createFakeServer } from './fakeServer'

const PREVIEW_ORIGINS = ['http://127.0.0.1:5173', 'http://localhost:5173']

type Flags = { port: number; lan?: true; logMidi?: true }

function parseFlags(): Flags {
  return new Command('npm run fakehost --')
    .description('The host server with fake MIDI, a scripted bounce and a fixed pairing code.')
    .option('--port <number>', 'port for phones', Number, DEFAULT_PORT)
    .option('--lan', 'accept phones from the local network, and advertise the host')
    .option('--log-midi', 'print each MIDI message')
    .parse()
    .opts<Flags>()
}

function printMidiMessage(bytes: number[]) {
  console.log('midi', ...bytes.map((byte) => byte.toString(16).padStart(2, '0')))
}

function printError(error: Error) {
  console.error(error.message)
  process.exitCode = 1
}

async function main() {
  const flags = parseFlags()
  const quitRequest = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  const bindAddress = flags.lan ? WILDCARD_ADDRESS : LOOPBACK_ADDRESS
  const server = createFakeServer({
    allowedOrigins: PREVIEW_ORIGINS,
    ...(flags.logMidi && { midiOutput: { send: printMidiMessage } }),
  })
  const port = await server.listen(flags.port, bindAddress)
  const advertisement =
    flags.lan &&
    advertiseHost({
      hostId: FAKE_HOST_ID,
      hostName: FAKE_HOST_NAME,
      bindAddress,
      port,
      onError: printError,
    })
  console.log(`Fake host "${FAKE_HOST_NAME}" on ws://${bindAddress}:${port}`)
  console.log(`Pairing code: ${FAKE_PAIRING_CODE}`)

  await quitRequest
  await Promise.all([server.close(), advertisement?.stop()])
}

main().catch(printError)
