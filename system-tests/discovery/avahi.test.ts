import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  getDesktopCommand,
  readPairingDetails,
  startProcess,
} from '@levare/desktop/src/testing/processes'
import { createTemporaryDirectory } from '@levare/desktop/src/testing/temporaryDirectory'

const HOST = { namespace: `levare-host-${process.pid}`, address: '10.77.0.1' }
const PHONE = { namespace: `levare-phone-${process.pid}`, address: '10.77.0.2' }
const RESOLVED_SERVICE_PATTERN = /^=.*;(?<address>[\d.]+);(?<port>\d+);(?<txt>.*)\n/m

const dataDirectory = createTemporaryDirectory()
const processes = []

function startInNamespace({ namespace }, command) {
  const startedProcess = startProcess(['ip', 'netns', 'exec', namespace, ...command])
  processes.push(startedProcess)
  return startedProcess
}

async function startHost(bindAddress) {
  const desktop = startInNamespace(HOST, getDesktopCommand(dataDirectory, bindAddress))
  const { port } = await readPairingDetails(desktop)
  const { hostId } = JSON.parse(readFileSync(path.join(dataDirectory, 'settings.json'), 'utf8'))
  return { desktop, port, hostId }
}

function startBrowser({ durationSeconds }) {
  const unshare = ['unshare', '--mount', '--pid', '--kill-child']
  const script = path.join(__dirname, 'browse.sh')
  return startInNamespace(PHONE, [...unshare, 'sh', script, String(durationSeconds)])
}

beforeAll(() => {
  for (const { namespace } of [HOST, PHONE]) execSync(`ip netns add ${namespace}`)
  execSync(
    `ip -n ${HOST.namespace} link add veth0 type veth peer name veth0 netns ${PHONE.namespace}`,
  )
  for (const { namespace, address } of [HOST, PHONE]) {
    // ciao skips veth interfaces, so the address goes on a bridge.
    const commands = [
      'link add lan0 type bridge',
      'link set veth0 master lan0 up',
      `address add ${address}/24 dev lan0`,
      'link set lan0 up',
      'link set lo up',
    ]
    execSync(`ip -n ${namespace} -batch -`, { input: commands.join('\n') })
  }
})

afterEach(() => Promise.all(processes.splice(0).map(({ stop }) => stop('SIGKILL'))))

afterAll(() => {
  for (const { namespace } of [HOST, PHONE]) execSync(`ip netns delete ${namespace}`)
})

it.each(['0.0.0.0', HOST.address])('is found within 5 s when bound to %s', async (bindAddress) => {
  const { port, hostId } = await startHost(bindAddress)

  const browser = startBrowser({ durationSeconds: 5 })

  const { groups } = await browser.waitForOutput(RESOLVED_SERVICE_PATTERN)
  expect(groups).toEqual({ address: HOST.address, port: String(port), txt: `"v=1" "id=${hostId}"` })
})

it('withdraws the advertisement when it quits', async () => {
  const { desktop } = await startHost('0.0.0.0')
  const browser = startBrowser({ durationSeconds: 20 })
  await browser.waitForOutput(RESOLVED_SERVICE_PATTERN)

  await desktop.stop()

  const [removal] = await browser.waitForOutput(/^-.*\n/m)
  expect(removal).toContain('_levare._tcp')
})
