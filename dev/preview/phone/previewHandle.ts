import type { Application } from '@levare/mobile/src/application/Application'
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices'

export type PreviewHandle = {
  device: FakeDeviceServices
  application: Application
  setTextScale: (scale: number) => void
}

declare global {
  interface Window {
    /** Set by `phone.html`, for the workbench and the browser tests. */
    preview?: PreviewHandle
  }
}
