import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** Neither lock is reference-counted. */
export interface Spec extends TurboModule {
  /** Keeps the CPU running with the screen off. A repeated call restarts the timeout. */
  acquireWakeLock(timeoutMs: number): void
  releaseWakeLock(): void
  /** Disables Wi-Fi power saving, which delays packets, while `isHeld`. */
  setWifiLockHeld(isHeld: boolean): void
}

export function getNativePowerLocks(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('PowerLocksAndroid')
}
