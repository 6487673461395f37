import type { PermissionName, PermissionStatus } from '@levare/mobile/src/device/DeviceServices'
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices'
import { CheckboxControl, Panel, SelectControl } from './controls'

type Props = { device: FakeDeviceServices; onChangeTextScale: (scale: number) => void }

const PERMISSION_OPTIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
} as const

export function PhonePanel({ device, onChangeTextScale }: Props) {
  const { appState, arTracker, hostDiscovery, permissions } = device

  /** The app rereads system settings when it becomes active, as after a visit to Settings. */
  function changeSystemSetting(applyChange: () => void) {
    applyChange()
    appState.setForeground(appState.isForeground())
  }

  function setPermission(name: PermissionName, status: PermissionStatus) {
    changeSystemSetting(() => permissions.setStatus(name, status))
  }

  return (
    <Panel title="Phone">
      <SelectControl
        label="Local network"
        options={{ Granted: null, Denied: 'denied', 'Search fails': 'failed' }}
        onChange={(error) => changeSystemSetting(() => hostDiscovery.setError(error))}
      />
      <SelectControl
        label="Camera"
        options={PERMISSION_OPTIONS}
        onChange={(status) => setPermission('camera', status)}
      />
      <SelectControl
        label="Notifications"
        options={PERMISSION_OPTIONS}
        onChange={(status) => setPermission('notifications', status)}
      />
      <SelectControl
        label="AR tracking"
        options={{ Normal: 'normal', Limited: 'limited', None: 'none' }}
        onChange={arTracker.setTracking}
      />
      <SelectControl
        label="Text size"
        options={{ '100 %': 1, '150 %': 1.5, '200 %': 2 }}
        onChange={onChangeTextScale}
      />
      <CheckboxControl
        label="AR supported"
        isInitiallyChecked
        onChange={(isSupported) => changeSystemSetting(() => arTracker.setSupported(isSupported))}
      />
      <CheckboxControl
        label="AR needs Android’s disclosure"
        onChange={arTracker.setRequiresDisclosure}
      />
      <CheckboxControl label="Sensor is silent" onChange={device.motionSensor.setSilent} />
      <CheckboxControl label="Saving fails" onChange={device.keyValueStorage.setWriteFailing} />
      <CheckboxControl
        label="App is in the background"
        onChange={(isBackground) => appState.setForeground(!isBackground)}
      />
    </Panel>
  )
}
