import { Mutex } from 'async-mutex'
import { z } from 'zod'
import type { KeyValueStorage } from '../../device/DeviceServices'
import { createServiceState } from '../serviceState'

const FORMAT_VERSION = 1

export type StorageProblem = 'readFailed' | 'saveFailed' | null

type Options<Value> = {
  storage: KeyValueStorage
  key: string
  schema: z.ZodType<Value>
  defaultValue: Value
}

type DocumentState<Value> = { value: Value; isLoaded: boolean; problem: StorageProblem }
type Change<Value> = (value: Value) => Value

export type StoredDocument<Value> = ReturnType<typeof createStoredDocument<Value>>

/**
 * A value stored as `{version, data}` under `key`. Nothing is written before a read has succeeded.
 * Changes made until then take effect in memory, and are applied again to the value that is read.
 */
export function createStoredDocument<Value>(options: Options<Value>) {
  const { storage, key, schema, defaultValue } = options
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() })
  const state = createServiceState<DocumentState<Value>>({
    value: defaultValue,
    isLoaded: false,
    problem: null,
  })
  const mutex = new Mutex()
  const changesBeforeLoad: Change<Value>[] = []
  let savedValue = defaultValue

  function decodeDocument(text: string): Value | undefined {
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).data)
    } catch {
      return undefined
    }
  }

  function writeValue(value: Value) {
    return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data: value }))
  }

  async function readValue(canReplaceUnreadable: boolean): Promise<Value> {
    const text = await storage.getItem(key)
    if (text === null) return defaultValue

    const value = decodeDocument(text)
    if (value !== undefined) return value
    if (!canReplaceUnreadable) throw new Error(`${key} is not a version ${FORMAT_VERSION} document`)

    await storage.setItem(`${key}.unreadable`, text)
    await writeValue(defaultValue)
    return defaultValue
  }

  async function readDocument({ canReplaceUnreadable }: { canReplaceUnreadable: boolean }) {
    if (state.getState().isLoaded) return
    try {
      savedValue = await readValue(canReplaceUnreadable)
    } catch {
      state.setState({ problem: 'readFailed' })
      return
    }
    const value = changesBeforeLoad.splice(0).reduce((result, change) => change(result), savedValue)
    state.setState({ value, isLoaded: true, problem: null })
    await writeDocument()
  }

  async function writeDocument() {
    const { value, isLoaded } = state.getState()
    if (!isLoaded || value === savedValue) return
    try {
      await writeValue(value)
      savedValue = value
      state.setState({ problem: null })
    } catch {
      state.setState({ problem: 'saveFailed' })
    }
  }

  function updateValue(change: Change<Value>) {
    const { value, isLoaded } = state.getState()
    if (!isLoaded) changesBeforeLoad.push(change)
    state.setState({ value: change(value) })
    void mutex.runExclusive(writeDocument)
  }

  /** Text that is still undecodable moves to `<key>.unreadable`, so that saving works again. */
  function retryStorage() {
    void mutex.runExclusive(() => readDocument({ canReplaceUnreadable: true }))
    void mutex.runExclusive(writeDocument)
  }

  return {
    state,
    getValue: () => state.getState().value,
    loadValue: () => mutex.runExclusive(() => readDocument({ canReplaceUnreadable: false })),
    updateValue,
    retryStorage,
  }
}
