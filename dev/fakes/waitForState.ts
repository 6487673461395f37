type Store<State> = {
  getState: () => State
  subscribe: (listener: (state: State) => void) => () => void
}

/** Resolves with the first state of `store`, the current one included, that satisfies `predicate`. */
export function waitForState<State>(
  store: Store<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState)

    function checkState(state: State) {
      if (!predicate(state)) return
      unsubscribe()
      resolve(state)
    }

    checkState(store.getState())
  })
}
