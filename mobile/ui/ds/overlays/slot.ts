import { useSyncExternalStore } from 'react'

/** Holds what is on show, where code outside React can set it too. */
export const createSlot = <T>() => {
  let content: T | null = null
  const listeners = new Set<() => void>()
  const subscribe = (listener: () => void) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }
  const get = () => content
  return {
    get,
    set: (next: T | null) => {
      content = next
      listeners.forEach(listener => listener())
    },
    useContent: () => useSyncExternalStore(subscribe, get),
  }
}
