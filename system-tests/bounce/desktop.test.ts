import { readdirSync } from 'node:fs'
import path from 'node:path'
import {
  getDesktopCommand,
  readPairingDetails,
  startProcess,
} from '@levare/desktop/src/testing/processes'
import { createTemporaryDirectory } from '@levare/desktop/src/testing/temporaryDirectory'
import { createPairedApplication } from '@levare/dev/fakes/createPairedApplication'
import { BOUNCE_TIMEOUT_MS, createSavedProject, waitForPhase } from './testing/bounceFixture'

jest.setTimeout(BOUNCE_TIMEOUT_MS)

let desktop
let phone

afterEach(async () => {
  phone?.application.dispose()
  await desktop?.stop()
})

it('bounces the project that Levare Desktop was started with', async () => {
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: [{ name: 'Horn', toneHz: 310, isSelected: true }],
  })
  desktop = startProcess([
    ...getDesktopCommand(createTemporaryDirectory()),
    '--project',
    projectFile,
  ])
  const { port, code } = await readPairingDetails(desktop)
  phone = await createPairedApplication({ port, getPairingCode: () => code })
  const store = phone.application.stores.bounce

  store.getState().startPreflight('selection')
  await waitForPhase(store, 'preflightPassed')
  store.getState().startRun()
  await waitForPhase(store, 'completed')

  expect(readdirSync(path.join(path.dirname(projectFile), 'export'))).toEqual(['Cue_Horn.wav'])
})
