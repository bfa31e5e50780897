import { eq, sql } from 'drizzle-orm'

import { SANDBOX_PLATFORM, type Receipt } from '@/domain/billing'
import { DAY_MS } from '@/domain/limits'
import type { Entitlement } from '@/domain/wire-account'

import type { Backend, ReceiptVerifier } from './backend'
import { ApiError } from './faults'
import { digestOf } from './secrets'
import { entitlements, purchases } from './tables'

const SANDBOX_DAYS = 30

export const refuseEveryReceipt: ReceiptVerifier = () => Promise.resolve(null)

export const sandboxVerifier =
  (now: () => number): ReceiptVerifier =>
  ({ platform, receipt }) =>
    Promise.resolve(
      platform === SANDBOX_PLATFORM ? { purchaseId: receipt, expiresAt: now() + SANDBOX_DAYS * DAY_MS } : null
    )

export const readEntitlement = async (backend: Backend, userId: string): Promise<Entitlement> => {
  const [row] = await backend.sql.select().from(entitlements).where(eq(entitlements.userId, userId))
  if (!row || row.expiresAt === null) return { active: row !== undefined, expiresAt: null }
  return { active: row.expiresAt > backend.now(), expiresAt: new Date(row.expiresAt).toISOString() }
}

export const setEntitlement = (backend: Backend, userId: string, expiresAt: number | null) =>
  backend.sql
    .insert(entitlements)
    .values({ userId, expiresAt })
    .onConflictDoUpdate({ target: entitlements.userId, set: { expiresAt } })

/** A purchase belongs to the first account that shows it, and never shortens that account's premium. */
export const redeemReceipt = async (backend: Backend, userId: string, receipt: Receipt) => {
  const purchase = await backend.verifyReceipt(receipt)
  if (!purchase) throw new ApiError('invalid', 'The server could not confirm this purchase, so sync stays off.')

  const purchaseHash = digestOf(`${receipt.platform} ${purchase.purchaseId}`)
  await backend.sql.insert(purchases).values({ purchaseHash, userId }).onConflictDoNothing()
  const [owner] = await backend.sql.select().from(purchases).where(eq(purchases.purchaseHash, purchaseHash))
  if (owner?.userId !== userId) throw new ApiError('receipt_taken', 'This purchase belongs to another account.')

  const { expiresAt } = purchase
  await backend.sql
    .insert(entitlements)
    .values({ userId, expiresAt })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: { expiresAt },
      setWhere: sql`${entitlements.expiresAt} < ${expiresAt}`,
    })
  return readEntitlement(backend, userId)
}
