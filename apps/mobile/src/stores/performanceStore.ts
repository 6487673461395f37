import type { PerformanceInfo } from '@levare/shared/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'

const EMPTY_PERFORMANCE_INFO: PerformanceInfo = { articulationSet: '', technique: '', ccValues: [] }

export function createPerformanceStore({ connection }: Services): StoreApi<PerformanceInfo> {
  const store = createStore(() => EMPTY_PERFORMANCE_INFO)

  connection.events.on('message', ({ type, payload }) => {
    if (type === 'perf') store.setState(payload)
  })
  connection.state.subscribe(
    ({ hostId }) => hostId,
    () => store.setState(EMPTY_PERFORMANCE_INFO),
  )

  return store
}
