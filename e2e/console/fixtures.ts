import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { getActivePreset } from '@levare/desktop/src/settings/settings'
import { connectTestPhone } from '@levare/desktop/src/server/testing/testPhone'
import {
  createDesktopEnvironment,
  type DesktopEnvironment,
  type TestDesktop,
} from '@levare/desktop/src/testing/testDesktop'
import { test as baseTest, type Page } from '@playwright/test'

export { expect } from '@playwright/test'

const PING_INTERVAL_MS = 2_000

export const test = baseTest.extend<{ environment: DesktopEnvironment; desktop: TestDesktop }>({
  async environment({ page }, provide) {
    const environment = createDesktopEnvironment()
    await provide(environment)
    await page.close()
    await environment.dispose()
  },
  desktop: async ({ environment }, provide) => provide(await environment.startDesktop()),
})

export async function openConsole(page: Page, desktop: TestDesktop, pageName = '') {
  await page.goto(`${desktop.consoleUrl}/${pageName}`)
  await page.getByRole('navigation').waitFor()
}

export function getSavedMappings(desktop: TestDesktop) {
  return getActivePreset(desktop.services.getPreferences()).mappings
}

/** Creates an empty project in `Scores/<projectName>`, and returns the path of its file. */
export function createProjectFile(
  { dataDirectory }: DesktopEnvironment,
  projectName = '3M2_Chase',
): string {
  const projectDirectory = path.join(dataDirectory, 'Scores', projectName)
  for (const name of ['export', 'interchange', 'plugins']) {
    mkdirSync(path.join(projectDirectory, name), { recursive: true })
  }
  const projectFile = path.join(projectDirectory, `${projectName}.ardour`)
  writeFileSync(projectFile, '')
  return projectFile
}

export async function requestPairing(desktop: TestDesktop) {
  const phone = await connectTestPhone(desktop.port)
  await phone.sendRequest('pair', { deviceName: 'Mara’s iPhone' })

  // The host's idle timeout would otherwise end the request during a slow test.
  const timer = setInterval(() => phone.sendMessage('ping', { t: 0 }), PING_INTERVAL_MS)
  void phone.closed.then(() => clearInterval(timer))
}

export async function lockPairing(desktop: TestDesktop) {
  const phone = await connectTestPhone(desktop.port)
  while (desktop.services.hostServer.getPairingState().status === 'ready') {
    await phone.sendRequest('pair', { deviceName: 'iPhone', code: 'wrong' })
  }
}
