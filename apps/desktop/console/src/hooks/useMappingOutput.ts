import { useHostState } from '../stores/consoleStore'

/** Returns `undefined` while the current mode sends none of the mapping's axes. */
export function useMappingOutput(mappingId: string) {
  return useHostState(({ motion }) =>
    motion.outputs.find((output) => output.mappingId === mappingId),
  )
}
