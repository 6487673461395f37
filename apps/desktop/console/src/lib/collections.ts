export function createIntegerRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

export function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item))
}

export function removeItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id)
}

/** Returns `baseName`, with a number from 2 upward if one of `names` already equals it. */
export function createUniqueName(baseName: string, names: string[]): string {
  let name = baseName
  for (let number = 2; names.includes(name); number++) name = `${baseName} ${number}`
  return name
}
