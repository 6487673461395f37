import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

/** ARCore reports the rotation of the phone's frame, ARKit that of its landscape camera frame. */
export type NativeArPose = {
  x: number
  y: number
  z: number
  qx: number
  qy: number
  qz: number
  qw: number
  tracking: 'normal' | 'limited' | 'none'
}

type NativeArFailure = { reason: 'cameraUnavailable' | 'sessionFailed' }

export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>
  /** Replaces a running session. Requires the camera permission. */
  start(): void
  stop(): void
  readonly onPose: CodegenTypes.EventEmitter<NativeArPose>
  readonly onFailure: CodegenTypes.EventEmitter<NativeArFailure>
}

export function getNativeArTracker(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('ArTracker')
}
