import { EventEmitter, on } from 'node:events'
import type { Articulation } from '../server/ArticulationSource'
import type { ArticulationSet, Trigger } from './articulationSet'
import { isPrefixTrigger, isSameTrigger, parseTriggerEvent, type TriggerEvent } from './trigger'

type ArticulationSelection = { setId?: string; techniqueId?: string }

/** Follows the current set and, as a sampler does, the last technique of every set. */
export function createArticulationTracker(initialSets: ArticulationSet[]) {
  const events = new EventEmitter<{ change: []; trigger: [TriggerEvent] }>()
  const techniqueIdsBySetId = new Map<string, string>()
  let sets = initialSets
  let selectedSetId: string | undefined

  function findSelectedItems() {
    const set = sets.find(({ id }) => id === selectedSetId) ?? sets[0]
    const technique = set?.techniques.find(({ id }) => id === techniqueIdsBySetId.get(set.id))
    return { set, technique }
  }

  function getSelection(): ArticulationSelection {
    const { set, technique } = findSelectedItems()
    return { setId: set?.id, techniqueId: technique?.id }
  }

  function getArticulation(): Articulation {
    const { set, technique } = findSelectedItems()
    return { articulationSet: set?.name ?? '', technique: technique?.name ?? '' }
  }

  function emitIfChanged(previous: Articulation) {
    const { articulationSet, technique } = getArticulation()
    if (articulationSet !== previous.articulationSet || technique !== previous.technique) {
      events.emit('change')
    }
  }

  function selectArticulation(setId: string, techniqueId?: string) {
    const previous = getArticulation()
    selectedSetId = setId
    if (techniqueId !== undefined) techniqueIdsBySetId.set(setId, techniqueId)
    emitIfChanged(previous)
  }

  function replaceSets(nextSets: ArticulationSet[]) {
    const previous = getArticulation()
    sets = nextSets
    emitIfChanged(previous)
  }

  function handleMidiMessage(message: number[]) {
    const event = parseTriggerEvent(message)
    if (!event) return
    events.emit('trigger', event)

    // Of several sets on one channel, the current one stays selected.
    const set = [findSelectedItems().set, ...sets].find((set) => set?.channel === event.channel)
    const technique = set?.techniques.find(({ trigger }) => isSameTrigger(trigger, event.trigger))
    // Any note identifies the track being played. Other CCs do not: a DAW may echo the mappings.
    if (set && (technique || event.trigger.kind === 'note')) {
      selectArticulation(set.id, technique?.id)
    }
  }

  async function waitForTrigger(
    signal?: AbortSignal,
    ignoredControllers: number[] = [],
  ): Promise<TriggerEvent> {
    const triggerEvents = on(events, 'trigger', { signal }) as AsyncIterable<[TriggerEvent]>
    let previous: Trigger | undefined
    for await (const [event] of triggerEvents) {
      if (event.trigger.kind === 'cc' && ignoredControllers.includes(event.trigger.number)) continue
      if (!isPrefixTrigger(event.trigger, previous)) return event
      previous = event.trigger
    }
    throw new Error('The trigger event stream ended')
  }

  function subscribe(listener: () => void) {
    events.on('change', listener)
    return () => void events.off('change', listener)
  }

  return {
    getArticulation,
    getSelection,
    selectArticulation,
    replaceSets,
    handleMidiMessage,
    waitForTrigger,
    subscribe,
  }
}
