import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name as appName } from './app.json'
import { App } from './src/App'
import { createApplication } from './src/application/createApplication'
import { createDeviceServices } from './src/device/adapters/createDeviceServices'

// Created outside React, so that a bounce is monitored while no screen is mounted.
const application = createApplication(createDeviceServices())

function Root() {
  return createElement(App, { application })
}

AppRegistry.registerComponent(appName, () => Root)
