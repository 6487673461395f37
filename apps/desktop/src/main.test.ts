import { readFileSync } from 'node:fs'
import { homedir } from 'node:os'
import path from 'node:path'
import { connectTestPhone } from './server/testing/testPhone'
import { getDesktopCommand, readPairingDetails, startProcess } from './testing/processes'
import { createDesktopEnvironment } from './testing/testDesktop'

let environment
let desktopProcess

function startMain(...args) {
  desktopProcess = startProcess([...getDesktopCommand(environment.dataDirectory), ...args])
  return desktopProcess
}

async function submitCode(port, code) {
  const phone = await connectTestPhone(port)
  await phone.sendRequest('pair', { deviceName: 'iPhone' })
  return phone.sendRequest('pair', { deviceName: 'iPhone', code })
}

beforeEach(() => {
  environment = createDesktopEnvironment()
})
afterEach(async () => {
  await desktopProcess.stop()
  await environment.dispose()
})

it('pairs with the code that it prints', async () => {
  const { port, code } = await readPairingDetails(startMain())

  expect(await submitCode(port, code)).toMatchObject({ ok: true })
})

it('refuses the development code 123456', async () => {
  const { port } = await readPairingDetails(startMain())

  expect(await submitCode(port, '123456')).toMatchObject({ ok: false, error: 'wrongCode' })
})

it('exits with code 0 on SIGINT while a phone is connected', async () => {
  const { port, code } = await readPairingDetails(startMain())
  await submitCode(port, code)

  const { exitCode } = await desktopProcess.stop('SIGINT')

  expect(exitCode).toBe(0)
})

it('fails with one line when its port is in use', async () => {
  const { port } = await environment.startDesktop()

  const result = await startMain('--port', String(port)).exit

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Port \d+ is in use.*\n$/),
  })
})

it('names the flag that has an invalid value', async () => {
  const { stderr } = await startMain('--console-port', '70000').exit

  expect(stderr).toMatch(/--console-port.*0 to 65535/)
})

it('expands a ~ that the shell left in --project', async () => {
  await readPairingDetails(startMain('--project=~/Film Cues/Cue.ardour'))

  const { preferences } = JSON.parse(readFileSync(environment.settingsPath, 'utf8'))

  expect(preferences.bounce.projectFile).toBe(path.join(homedir(), 'Film Cues', 'Cue.ardour'))
})

it('starts again after a crash', async () => {
  await readPairingDetails(startMain())
  await desktopProcess.stop('SIGKILL')

  const { code } = await readPairingDetails(startMain())

  expect(code).toHaveLength(6)
})
