import { createContext, useContext } from 'react'
import { useStore, type ExtractState, type StoreApi } from 'zustand'
import type { Application } from '../application/Application'
import type { Stores } from '../stores/Stores'

export const ApplicationContext = createContext<Application | null>(null)

export function useApplication(): Application {
  const application = useContext(ApplicationContext)
  if (!application) throw new Error('useApplication was called outside ApplicationContext')
  return application
}

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> }

/** Subscribes to the slice of the store `storeName` that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Slice>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Slice,
): Slice {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useApplication().stores
  return useStore<StoreApi<StoreStates[Name]>, Slice>(stores[storeName], selector)
}
