import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@levare/mobile/src/device/DeviceServices'

type Answer = 'granted' | 'denied'

type FakePermissions = Permissions & {
  /** The name of each permission that the app requested, in order. */
  requestedNames: PermissionName[]
  getSettingsOpenCount: () => number
  /** The app reads this at launch and on each return to the foreground. */
  setStatus: (name: PermissionName, status: PermissionStatus) => void
  /** The user's answer to a request while the status is `undetermined`. The default is `granted`. */
  setAnswer: (name: PermissionName, answer: Answer) => void
}

export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'undetermined',
    notifications: 'undetermined',
  }
  const answers: Record<PermissionName, Answer> = { camera: 'granted', notifications: 'granted' }
  const requestedNames: PermissionName[] = []
  let settingsOpenCount = 0

  return {
    check: (name) => Promise.resolve(statuses[name]),
    request(name) {
      const status = statuses[name] === 'undetermined' ? answers[name] : statuses[name]
      statuses[name] = status
      requestedNames.push(name)
      return Promise.resolve(status)
    },
    openSystemSettings() {
      settingsOpenCount += 1
      return Promise.resolve()
    },
    requestedNames,
    getSettingsOpenCount: () => settingsOpenCount,
    setStatus(name, status) {
      statuses[name] = status
    },
    setAnswer(name, answer) {
      answers[name] = answer
    },
  }
}
