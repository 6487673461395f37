import { createDeviceServices } from './src/device/adapters/createDeviceServices'
import { registerApp } from './src/registerApp'

registerApp(createDeviceServices())
