import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { Preferences } from '../services/storage/preferencesDocument'
import { createMirrorStore } from './mirrorStore'

export { MAX_SMOOTHING, SEND_RATES_HZ } from '../services/storage/preferencesDocument'
export type { Preferences }

export type PreferencesState = {
  preferences: Preferences
  updatePreferences: (changes: Partial<Preferences>) => void
}

export function createPreferencesStore({ preferences }: Services): StoreApi<PreferencesState> {
  return createMirrorStore({
    sources: [preferences.state],
    readValues: () => ({ preferences: preferences.getValue() }),
    actions: {
      updatePreferences: (changes: Partial<Preferences>) =>
        preferences.updateValue((value) => ({ ...value, ...changes })),
    },
  })
}
