import { createDeviceServices } from '@levare/mobile/src/device/adapters/createDeviceServices'
import { registerApp } from '@levare/mobile/src/registerApp'
import { createFakeArTracker } from '../fakes/fakeArTracker'
import { createFakeMotionSensor } from '../fakes/fakeMotionSensor'

// Simulators have no motion sensors and no AR. All other device services are the real ones.
const motionSensor = createFakeMotionSensor()
const arTracker = createFakeArTracker()
motionSensor.setAutoMoving(true)
arTracker.setAutoMoving(true)

registerApp({ ...createDeviceServices(), motionSensor, arTracker })
