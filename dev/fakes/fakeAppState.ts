import type { AppState } from '@levare/mobile/src/device/DeviceServices'

type FakeAppState = AppState & {
  /** Always notifies the app, so `true` in the foreground acts as the return from a system prompt. */
  setForeground: (isForeground: boolean) => void
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isForeground: boolean) => void>()
  let isForeground = true

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    setForeground(value) {
      isForeground = value
      listeners.forEach((listener) => listener(value))
    },
  }
}
