import { FAKE_PAIRING_CODE } from '@levare/dev/fakehost/fakeHostIdentity'
import type { FakeHost } from '@levare/dev/fakehost/startFakeHost'
import type { PreviewHandle } from '@levare/dev/preview/phone/previewHandle'
import { expect, type Page } from '@playwright/test'

const PAIRING_ANIMATION_MS = 1_500

export type AppDriver = ReturnType<typeof createAppDriver>

/** Operates the preview through its English UI, and the fakes behind it. */
export function createAppDriver(page: Page, host: FakeHost) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last()
  const pressButton = (name: string | RegExp) => getButton(name).click()
  const openTab = (name: string) => page.getByRole('tab', { name }).click()
  const expectText = (text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible()

  async function controlPreview(
    callback: (preview: PreviewHandle, argument) => unknown,
    argument?: unknown,
  ) {
    const handle = await page.waitForFunction(() => window.preview)
    return handle.evaluate(callback, argument)
  }

  async function openPairing() {
    await pressButton(/Studio Mac/)
    await expectText('Type the 6-digit code')
  }

  const enterCode = (code: string) => page.getByRole('textbox', { name: 'Pairing code' }).fill(code)

  async function pairHost() {
    await openPairing()
    await enterCode(FAKE_PAIRING_CODE)
    await expect.poll(() => host.getPairedPhones()).toMatchObject([{ isConnected: true }])
    await page.clock.fastForward(PAIRING_ANIMATION_MS)
    await expect(getButton('Start streaming')).toBeEnabled()
  }

  async function openBouncer() {
    await pairHost()
    await openTab('Bouncer')
  }

  async function startPreflight(scenario: Parameters<FakeHost['bounceEngine']['setScenario']>[0]) {
    host.bounceEngine.setScenario(scenario)
    await openBouncer()
    await pressButton('Preflight Main Presets')
  }

  /** Keeps the button scrolled into view through later resizes. */
  async function pinButton(name: string | RegExp) {
    await getButton(name).evaluate((element) =>
      setInterval(() => element.scrollIntoView({ block: 'center' }), 50),
    )
  }

  async function cutLink() {
    host.cutLink()
    await expect(async () => {
      await page.clock.fastForward(5_000)
      await expect(page.getByText('Reconnecting').last()).toBeAttached({ timeout: 500 })
    }).toPass()
  }

  return {
    page,
    host,
    getButton,
    pressButton,
    openTab,
    expectText,
    controlPreview,
    openPairing,
    enterCode,
    pairHost,
    openBouncer,
    startPreflight,
    pinButton,
    cutLink,
    close: () => Promise.all([page.close(), host.close()]),
  }
}
