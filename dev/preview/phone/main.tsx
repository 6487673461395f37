import { App } from '@levare/mobile/src/App'
import { createApplication } from '@levare/mobile/src/application/createApplication'
import { createWebSocket } from '@levare/mobile/src/device/adapters/createWebSocket'
import { DEFAULT_PORT } from '@levare/shared/protocol'
import { createRoot } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'
import { createFakeHostService } from '../../fakehost/fakeHostService'
import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices'
import '../fonts.css'
import './phone.css'
import { SimulatedSafeArea } from './SimulatedSafeArea'
import { setTextScale } from './textScale'

// Detaches inactive screens, which is the default on a phone.
enableScreens()

const parameters = new URLSearchParams(location.search)

const device = createFakeDeviceServices({
  createSocket: createWebSocket,
  storageBacking: localStorage,
})
device.hostDiscovery.advertiseService(
  createFakeHostService(Number(parameters.get('hostPort') ?? DEFAULT_PORT)),
)
device.systemLocale.setLanguageTags([...navigator.languages])
device.motionSensor.setAutoMoving(true)
device.arTracker.setAutoMoving(true)

const application = createApplication(device)
window.preview = { device, application, setTextScale }

createRoot(document.getElementById('root') as HTMLElement).render(
  <SimulatedSafeArea hasInsets={parameters.has('insets')}>
    <App application={application} />
  </SimulatedSafeArea>,
)
