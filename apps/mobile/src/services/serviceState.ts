import { subscribeWithSelector } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'

/** The state that a service publishes. `subscribe(selector, listener)` observes one value of it. */
export function createServiceState<State>(initialState: State) {
  return createStore<State>()(subscribeWithSelector(() => initialState))
}
