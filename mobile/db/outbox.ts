import { and, count, eq, gt, inArray, isNotNull, isNull, notInArray, sql } from 'drizzle-orm'

import { nameOf, PAGE, type Change, type PushReply, type WholeRecord } from '@/domain/wire'

import type { Db } from './store'
import { outbox } from './tables/sync'
import { readWholeRecords, RECORD_TABLES, SLICE } from './whole-records'

export type SentEntry = typeof outbox.$inferSelect & { sent: WholeRecord }

const MAX_REJECTED_SHOWN = 20

export const queuedIds = (db: Db) => db.sql.select({ id: outbox.recordId }).from(outbox)

const entriesAfter = async (db: Db, seq: number): Promise<SentEntry[]> => {
  const entries = await db.sql
    .select()
    .from(outbox)
    .where(and(gt(outbox.seq, seq), isNull(outbox.rejection)))
    .orderBy(outbox.seq)
    .limit(SLICE)
  const current = new Map((await readWholeRecords(db, entries)).map(whole => [whole.record.id, whole]))
  // A record is never erased while an entry names it.
  return entries.map(entry => ({ ...entry, sent: entry.sent ?? (current.get(entry.recordId) as WholeRecord) }))
}

/**
 * The oldest entries that fit one push, each frozen as it will be sent. Until one is acknowledged it is sent again
 * just so, and a later change to its record waits for the next push.
 */
export const takeBatch = async (db: Db) => {
  const batch: SentEntry[] = []
  const ids = new Set<string>()
  let size = 0
  const fits = ({ recordId, sent }: SentEntry) => {
    size += JSON.stringify(sent).length
    const isFull = ids.has(recordId) || ids.size === PAGE.records || (ids.size > 0 && size > PAGE.bytes)
    ids.add(recordId)
    return !isFull
  }
  for (;;) {
    const entries = await entriesAfter(db, batch.at(-1)?.seq ?? 0)
    const end = entries.findIndex(entry => !fits(entry))
    const taken = end < 0 ? entries : entries.slice(0, end)
    if (taken.length > 0) {
      await db.sql
        .insert(outbox)
        .values(taken)
        .onConflictDoUpdate({ target: outbox.seq, set: { sent: sql`excluded.sent` } })
    }
    batch.push(...taken)
    if (taken.length < SLICE) return batch
  }
}

export const changeOf = ({ sent, baseRev }: SentEntry): Change => ({ ...sent, baseRev })

/** Removes what was acknowledged and flags what was rejected. Returns how many entries the reply answered. */
export const settleBatch = async (db: Db, batch: SentEntry[], { acked, rejected }: PushReply) => {
  const ackedRevs = new Set(acked)
  const done = batch.flatMap(({ seq, sent }) => (ackedRevs.has(sent.record.rev) ? seq : []))
  await db.sql.delete(outbox).where(inArray(outbox.seq, done))

  const reasons = new Map(rejected.map(({ rev, message }) => [rev, message]))
  const refused = batch.filter(({ sent }) => reasons.has(sent.record.rev))
  for (const { seq, recordId, sent } of refused) {
    // A save made meanwhile builds on a revision that the server will never have, so it takes this entry's place.
    const later = await db.sql
      .delete(outbox)
      .where(and(eq(outbox.recordId, recordId), gt(outbox.seq, seq)))
      .returning({ seq: outbox.seq })
    const rejection = later.length > 0 ? null : reasons.get(sent.record.rev)
    await db.sql.update(outbox).set({ sent: null, rejection }).where(eq(outbox.seq, seq))
  }
  return done.length + refused.length
}

export const retryRejected = async (db: Db) => {
  await db.sql.update(outbox).set({ rejection: null }).where(isNotNull(outbox.rejection))
}

/** Each record is its own base, so that a different version on the server counts as a conflict and both are kept. */
export const queueEverything = async (db: Db) => {
  for (const { kind, table } of RECORD_TABLES) {
    await db.sql.run(
      sql`insert into ${outbox} (kind, record_id, base_rev)
          select ${kind}, ${table.id}, ${table.rev} from ${table} where ${notInArray(table.id, queuedIds(db))}`
    )
  }
}

export const readBacklog = async (db: Db) => {
  const [all] = await db.sql.select({ count: count() }).from(outbox)
  const flagged = await db.sql
    .select()
    .from(outbox)
    .where(isNotNull(outbox.rejection))
    .orderBy(outbox.seq)
    .limit(MAX_REJECTED_SHOWN)
  const reasons = new Map(flagged.map(entry => [entry.recordId, entry.rejection as string]))
  return {
    waitingCount: all?.count ?? 0,
    rejected: (await readWholeRecords(db, flagged)).map(whole => ({
      id: whole.record.id,
      name: nameOf(whole),
      reason: reasons.get(whole.record.id) as string,
    })),
  }
}
