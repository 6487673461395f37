import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

type Source = { subscribe: (listener: () => void) => unknown }

type Options<Values, Actions> = { sources: Source[]; readValues: () => Values; actions: Actions }

/** A store of `actions` and the result of `readValues`, read again whenever a source changes. */
export function createMirrorStore<Values extends object, Actions extends object>({
  sources,
  readValues,
  actions,
}: Options<Values, Actions>): StoreApi<NoInfer<Values & Actions>> {
  const readState = () => ({ ...readValues(), ...actions })
  const store = createStore(readState)

  function updateStore() {
    const state = readState()
    if (!shallow(state, store.getState())) store.setState(state)
  }

  sources.forEach((source) => source.subscribe(updateStore))
  return store
}
