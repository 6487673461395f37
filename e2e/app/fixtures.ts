import { startFakeHost } from '@levare/dev/fakehost/startFakeHost'
import { servePreviewBuild } from '@levare/dev/preview/servePreviewBuild'
import { test as base } from '@playwright/test'
import { createAppDriver, type AppDriver } from './appDriver'
import { installClock } from './clock'

type Fixtures = {
  /** Opens a fresh install with its own fake host. The caller closes it. */
  launchApp: () => Promise<AppDriver>
  app: AppDriver
}

export const test = base.extend<Fixtures>({
  launchApp: async ({ browser }, provide) => {
    const server = await servePreviewBuild()
    await provide(async () => {
      const host = await startFakeHost({
        port: 0,
        allowedOrigins: [server.origin],
        bounce: { speedFactor: 20 },
      })
      const page = await browser.newPage({ viewport: { width: 390, height: 844 } })
      await installClock(page)
      await page.goto(`${server.origin}/phone.html?insets&hostPort=${host.port}`)
      return createAppDriver(page, host)
    })
    await server.close()
  },

  app: async ({ launchApp }, provide) => {
    const app = await launchApp()
    await provide(app)
    await app.close()
  },
})
