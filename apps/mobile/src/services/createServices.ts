import type { i18n as I18n } from 'i18next'
import type { DeviceServices } from '../device/DeviceServices'
import { createBackgroundTaskHolder } from './bounce/backgroundTaskHolder'
import { createBounceRequests } from './bounce/bounceRequests'
import { startEstimateNotification } from './bounce/estimateNotification'
import { createJobMonitor } from './bounce/jobMonitor'
import { startJobNotifications } from './bounce/jobNotifications'
import { createJobTracker } from './bounce/jobTracker'
import { createNotificationPoster } from './bounce/notificationPoster'
import { createHostConnection } from './connection/hostConnection'
import { createHostBrowser } from './hosts/hostBrowser'
import { createHostCoordinator } from './hosts/hostCoordinator'
import { createHostRegistry } from './hosts/hostRegistry'
import { createModeSelector } from './motion/modeSelector'
import { createMotionEngine } from './motion/motionEngine'
import { createStreamingControl } from './motion/streamingControl'
import { createPairingFlow } from './pairing/pairingFlow'
import { createConsentDocument } from './storage/consentDocument'
import { createHostsDocument } from './storage/hostsDocument'
import { createPreferencesDocument } from './storage/preferencesDocument'
import { createPermissionTracker } from './permissions/permissionTracker'

export type Services = ReturnType<typeof createServices>

type CoreServices = ReturnType<typeof createCoreServices>

function createCoreServices(device: DeviceServices) {
  const { deviceName, keyValueStorage, tokenStorage, permissions, createSocket } = device
  const preferences = createPreferencesDocument(keyValueStorage)
  const consent = createConsentDocument(keyValueStorage)
  const hosts = createHostsDocument(keyValueStorage)
  const hostRegistry = createHostRegistry({ hosts, tokenStorage })
  const hostBrowser = createHostBrowser(device.hostDiscovery)
  const connection = createHostConnection({ createSocket, hostRegistry })

  return {
    preferences,
    consent,
    hosts,
    hostRegistry,
    hostBrowser,
    connection,
    hostCoordinator: createHostCoordinator({ hostRegistry, hostBrowser, connection }),
    pairing: createPairingFlow({ deviceName, createSocket, hostRegistry, connection }),
    permissionTracker: createPermissionTracker({ permissions, consent }),
  }
}

function createMotionServices({ motionSensor, arTracker }: DeviceServices, core: CoreServices) {
  const modeSelector = createModeSelector({ ...core, arTracker })
  const streaming = createStreamingControl(core)
  const motionEngine = createMotionEngine({
    ...core,
    motionSensor,
    arTracker,
    modeSelector,
    streaming,
  })
  return { modeSelector, streaming, motionEngine }
}

function createBounceServices(device: DeviceServices, core: CoreServices, i18n: I18n) {
  const { appState, notifications, backgroundTask } = device
  const { connection } = core
  const jobTracker = createJobTracker(connection)
  const bounceRequests = createBounceRequests({ connection, jobTracker })
  const jobMonitor = createJobMonitor({ connection, jobTracker })
  const notificationPoster = createNotificationPoster({ ...core, notifications })
  const monitoring = { i18n, appState, jobTracker, jobMonitor, notificationPoster }

  startJobNotifications({ ...core, ...monitoring })
  if (backgroundTask.canBeSuspended) startEstimateNotification({ ...core, ...monitoring })
  const backgroundTaskHolder = createBackgroundTaskHolder({
    ...monitoring,
    backgroundTask,
    bounceRequests,
  })
  return { jobTracker, bounceRequests, backgroundTaskHolder }
}

/** Builds every service. None reads storage, opens a socket or starts a sensor until told to. */
export function createServices(device: DeviceServices, i18n: I18n) {
  const core = createCoreServices(device)
  return {
    ...core,
    ...createMotionServices(device, core),
    ...createBounceServices(device, core, i18n),
  }
}
