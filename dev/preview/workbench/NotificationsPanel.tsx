import { useSyncExternalStore } from 'react'
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices'
import { Panel } from './controls'

type Props = { device: FakeDeviceServices }

const MAX_SHOWN_COUNT = 5

export function NotificationsPanel({ device: { notifications } }: Props) {
  const visibleNotifications = useSyncExternalStore(
    notifications.subscribeToChanges,
    notifications.getVisible,
  )

  return (
    <Panel title="Notifications">
      {visibleNotifications.length === 0 && <p>A bounce posts its notifications here.</p>}
      {visibleNotifications
        .slice(-MAX_SHOWN_COUNT)
        .reverse()
        .map(({ id, title, body }) => (
          <button key={id} className="notification" onClick={notifications.pressNotification}>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
    </Panel>
  )
}
