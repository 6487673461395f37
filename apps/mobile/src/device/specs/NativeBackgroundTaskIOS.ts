import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Delays suspension by about 30 s each time the app enters the background, until `end`. */
  begin(): void
  /** Asks iOS 26 and later to keep the app running. Its Live Activity shows the `setProgress` values. */
  requestContinuedProcessing(): void
  setProgress(title: string, subtitle: string, percent: number): void
  end(isSuccess: boolean): void
}

export function getNativeBackgroundTask(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('BackgroundTaskIOS')
}
