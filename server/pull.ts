import { and, eq, gt, lte } from 'drizzle-orm'

import { idsOf } from '@/domain/collections'
import { PAGE, toChanges } from '@/domain/wire'

import type { Backend } from './backend'
import type { Sql } from './database'
import { signedOut } from './faults'
import { records, users } from './tables'

/** The stamp at which the page after `since` ends, or null where all that is left fits. */
const pageEnd = async (tx: Sql, userId: string, since: number) => {
  const next = await tx
    .select({ stamp: records.stamp, bytes: records.bytes })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.stamp, since)))
    .orderBy(records.stamp)
    .limit(PAGE.records + 1)
  let bytes = 0
  const firstLeftOut = next.findIndex((row, index) => {
    bytes += row.bytes
    return index > 0 && (index === PAGE.records || bytes > PAGE.bytes)
  })
  return next[firstLeftOut - 1]?.stamp ?? null
}

/** One page of what was stamped after `since`, read from one snapshot. */
export const pull = (backend: Backend, userId: string, since: number) =>
  backend.sql.transaction(
    async tx => {
      const [user] = await tx.select().from(users).where(eq(users.id, userId))
      if (!user) throw signedOut()
      const end = await pageEnd(tx, userId, since)
      const cursor = end ?? user.lastStamp
      const isOwn = eq(records.userId, userId)
      const rows = await tx
        .select({ whole: records.whole })
        .from(records)
        .where(and(isOwn, gt(records.stamp, since), lte(records.stamp, cursor)))
        .orderBy(records.stamp)

      // This client may have missed tombstones that are gone, so it is told what is left.
      const crossesPurge = since < user.purgedThrough && user.purgedThrough <= cursor
      return {
        ...toChanges(rows.map(row => row.whole)),
        cursor: new Date(cursor).toISOString(),
        hasMore: end !== null,
        epoch: user.epoch,
        liveIds: crossesPurge ? idsOf(await tx.select({ id: records.id }).from(records).where(isOwn)) : undefined,
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  )
