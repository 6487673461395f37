const MAX_ITEM_COUNT = 20_000

/** A bounded log. When full, it drops the older half of `items`. */
export function createRecorder<Item>() {
  const items: Item[] = []

  function recordItem(item: Item) {
    if (items.length === MAX_ITEM_COUNT) items.splice(0, MAX_ITEM_COUNT / 2)
    items.push(item)
  }

  return { items, recordItem }
}
