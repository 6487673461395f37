import type { SystemLocale } from '@levare/mobile/src/device/DeviceServices'

type FakeSystemLocale = SystemLocale & {
  /** The app reads these at launch and on each return to the foreground. */
  setLanguageTags: (languageTags: string[]) => void
}

export function createFakeSystemLocale(): FakeSystemLocale {
  let languageTags = ['en-US']

  return {
    getLanguageTags: () => languageTags,
    setLanguageTags(value) {
      languageTags = value
    },
  }
}
