import type { Preferences } from '../stores/preferencesStore'
import { useAppStore } from './useApplication'

/** Returns a preference and its setter, like `useState`. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const value = useAppStore('preferences', (state) => state.preferences[key])
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences)
  return [value, (nextValue) => updatePreferences({ [key]: nextValue })]
}
