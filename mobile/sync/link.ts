import type { Billing } from '@/domain/billing'
import { Refusal } from '@/domain/refusal'

export const NO_BACKEND = 'This build of the app has no sync server.'

/** What accounts and sync need from the device. */
export type Link = {
  /** Null in a build without a backend. */
  apiUrl: string | null
  fetch: (url: string, init: RequestInit) => Promise<Response>
  /** Holds one short secret. */
  tokenStore: { read: () => Promise<string | null>; write: (text: string) => Promise<void>; clear: () => Promise<void> }
  billing: Billing
  /** Returns what cancels it. */
  schedule: (run: () => void, delayMs: number) => () => void
  watchNetwork: (onChange: (isOnline: boolean) => void) => void
  watchReturns: (onReturn: () => void) => void
}

const noBackend = () => Promise.reject(new Refusal(NO_BACKEND))

/** A device that never signs in. */
export const UNLINKED: Link = {
  apiUrl: null,
  fetch: noBackend,
  tokenStore: { read: noBackend, write: noBackend, clear: noBackend },
  billing: { getOffer: noBackend, purchase: noBackend, restore: noBackend, getEntitlement: noBackend },
  schedule: () => () => undefined,
  watchNetwork: () => undefined,
  watchReturns: () => undefined,
}
