import type { Receipt } from '@/domain/billing'

import type { Sql } from './database'

/** Asks a store about a receipt. Null where the store does not vouch for it. */
export type ReceiptVerifier = (receipt: Receipt) => Promise<{ purchaseId: string; expiresAt: number } | null>

/** All that the routes and the operator's commands depend on. */
export type Backend = {
  sql: Sql
  now: () => number
  verifyReceipt: ReceiptVerifier
  /** The base-2 logarithm of scrypt's N for new passwords. */
  passwordCost: number
  registrationsPerHour: number
  /** Whether a client's address is the last one in X-Forwarded-For. */
  trustProxy: boolean
}
