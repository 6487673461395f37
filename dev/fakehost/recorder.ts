const MAX_ITEM_COUNT = 20_000

/** Records items and notifies listeners. When full, it drops the older half of `items`. */
export function createRecorder<Item>() {
  const items: Item[] = []
  const listeners = new Set<(item: Item) => void>()

  function recordItem(item: Item) {
    if (items.length === MAX_ITEM_COUNT) items.splice(0, MAX_ITEM_COUNT / 2)
    items.push(item)
    listeners.forEach((listener) => listener(item))
  }

  function subscribe(listener: (item: Item) => void): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { items, recordItem, subscribe }
}
