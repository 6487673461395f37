import type { BackgroundTask, Notifications } from './background'
import type { ArTracker, MotionSensor } from './motionSources'
import type { CreateSocket, HostDiscovery } from './network'

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
}

export type TokenStorage = {
  getToken: (hostId: string) => Promise<string | null>
  setToken: (hostId: string, token: string) => Promise<void>
  removeToken: (hostId: string) => Promise<void>
  listHostIds: () => Promise<string[]>
}

export type PermissionName = 'camera' | 'notifications'
export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export type Permissions = {
  /** Android reports a refused permission as `undetermined`; only `request` gives `denied` there. */
  check: (name: PermissionName) => Promise<PermissionStatus>
  request: (name: PermissionName) => Promise<'granted' | 'denied'>
  openSystemSettings: () => Promise<void>
}

export type HapticEffect = 'start' | 'stop' | 'tick' | 'success' | 'warning' | 'error'

export type Haptics = { play: (effect: HapticEffect) => void }

/** A system lock without reference counting: the last call wins. */
export type SystemLock = { setHeld: (isHeld: boolean) => void }

export type SystemLocale = {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[]
}

export type AppState = {
  /** The iOS state `inactive`, as during a permission prompt, counts as foreground. */
  isForeground: () => boolean
  /** Also calls `listener(true)` on the return from `inactive`. Returns the unsubscribe function. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void
}

/** Everything that the app needs from the phone. An entry point passes it in. */
export type DeviceServices = {
  /** Shown in the host's list of paired phones. */
  deviceName: string
  motionSensor: MotionSensor
  arTracker: ArTracker
  hostDiscovery: HostDiscovery
  createSocket: CreateSocket
  keyValueStorage: KeyValueStorage
  tokenStorage: TokenStorage
  permissions: Permissions
  notifications: Notifications
  backgroundTask: BackgroundTask
  keepAwake: SystemLock
  lowLatencyWifi: SystemLock
  haptics: Haptics
  systemLocale: SystemLocale
  appState: AppState
}
