import type { english } from '@levare/desktop/console/src/i18n/en'
import { horns, violins } from '@levare/desktop/src/articulation/testing/orchestraSets'
import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import type { DesktopEnvironment } from '@levare/desktop/src/testing/testDesktop'
import type { Page } from '@playwright/test'
import { createProjectFile, openConsole } from './fixtures'

export type Context = { page: Page; environment: DesktopEnvironment; text: typeof english }

export async function openPage({ page, environment }: Context, pageName: string, overrides = {}) {
  const desktop = await environment.startDesktop(overrides)
  await openConsole(page, desktop, pageName)
  return desktop
}

export function clickButton({ page }: Context, name: string) {
  return page.getByRole('button', { name }).first().click()
}

/** For states that the host reaches only after minutes, or never. */
export function rewriteHostMessages({ page }: Context, text: string, replacement: string) {
  return page.routeWebSocket(/./, (socket) => {
    socket
      .connectToServer()
      .onMessage((message) => socket.send(String(message).replace(text, replacement)))
  })
}

export async function openStreaming(context: Context, tracking = 'normal') {
  const phone = await pairTestPhone(await openPage(context, 'mappings'))
  await phone.streamPose(
    { pitch: 0.18, roll: -0.21, yaw: 0.24, ax: 0.3, ay: -0.12, az: 0.5 },
    { x: 0.02, y: 0.08, z: -0.03, tracking },
  )
  await context.page.getByText('Combo').waitFor()
}

export async function openSets(context: Context) {
  const { services } = await openPage(context, 'articulation')
  services.updatePreferences({ articulationSets: [horns, violins] })
  services.articulationTracker.selectArticulation('violins', 'Legato con sordino')
  await context.page.getByRole('button', { pressed: true }).waitFor()
}

export function openBouncer(context: Context) {
  return openPage(context, 'bouncer', { projectFile: createProjectFile(context.environment) })
}

export async function startPreflight(context: Context, scenario, expectedText = '.wav') {
  const { bounceEngine } = await openBouncer(context)
  bounceEngine.setScenario(scenario)
  await clickButton(context, context.text.job.actions.mainPresets)
  await context.page.getByRole('listitem').getByText(expectedText).first().waitFor()
}

export async function startRun(context: Context, scenario, expectedText: string) {
  await startPreflight(context, scenario)
  await clickButton(context, context.text.job.actions.run)
  await context.page.getByText(expectedText).waitFor()
}
