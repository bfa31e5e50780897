import { and, eq, isNotNull, lte } from 'drizzle-orm'

import { DAY_MS, DELETED_KEPT_DAYS } from '@/domain/limits'

import type { Backend } from './backend'
import { rateCounts, records, tokens, users } from './tables'
import { REFRESH_MS } from './tokens'
import { withUserLocked } from './user-lock'

/** Erases old tombstones, and the tokens and counts that have run out. Returns the number of tombstones. */
export const purge = async (backend: Backend) => {
  const now = backend.now()
  await backend.sql.delete(tokens).where(lte(tokens.issuedAt, now - REFRESH_MS))
  await backend.sql.delete(rateCounts).where(lte(rateCounts.resetsAt, now))

  const isDue = and(isNotNull(records.deletedAt), lte(records.stamp, now - DELETED_KEPT_DAYS * DAY_MS))
  let count = 0
  for (const { userId } of await backend.sql.selectDistinct({ userId: records.userId }).from(records).where(isDue)) {
    await withUserLocked(backend, userId, async (locked, user) => {
      const erased = await locked.sql
        .delete(records)
        .where(and(eq(records.userId, userId), isDue))
        .returning({ stamp: records.stamp })
      const purgedThrough = erased.reduce((highest, { stamp }) => Math.max(highest, stamp), user.purgedThrough)
      await locked.sql.update(users).set({ purgedThrough }).where(eq(users.id, userId))
      count += erased.length
    })
  }
  return count
}
