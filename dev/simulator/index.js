import { name as appName } from '@levare/mobile/app.json'
import { App } from '@levare/mobile/src/App'
import { createApplication } from '@levare/mobile/src/application/createApplication'
import { createDeviceServices } from '@levare/mobile/src/device/adapters/createDeviceServices'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { createFakeArTracker } from '../fakes/fakeArTracker'
import { createFakeMotionSensor } from '../fakes/fakeMotionSensor'

// Simulators have no motion sensors and no AR. All other device services are the real ones.
const motionSensor = createFakeMotionSensor()
const arTracker = createFakeArTracker()
motionSensor.setAutoMoving(true)
arTracker.setAutoMoving(true)

const application = createApplication({ ...createDeviceServices(), motionSensor, arTracker })

function Root() {
  return createElement(App, { application })
}

AppRegistry.registerComponent(appName, () => Root)
