import { groupBy, idsOf } from '@/domain/collections'
import type { Session } from '@/domain/session'

import { insertAll, isAmong, upsertAll } from './bulk'
import { revise, type Edited } from './revisions'
import type { Db } from './store'
import { sessionItems, sessions } from './tables/library'

/** Deleted ones too, in no particular order. */
export const readSessions = async (db: Db, ids: string[]): Promise<Session[]> => {
  const rows = await db.sql.select().from(sessions).where(isAmong(sessions.id, ids))
  const items = await db.sql
    .select()
    .from(sessionItems)
    .where(isAmong(sessionItems.sessionId, ids))
    .orderBy(sessionItems.sessionId, sessionItems.order)
  const itemsBySession = groupBy(items, item => item.sessionId)
  return rows.map(row => ({
    ...row,
    items: (itemsBySession.get(row.id) ?? []).map(({ id, taskId }) => ({ id, taskId })),
  }))
}

/** Stores records as they are. The user's own changes go through `saveSessions`. */
export const putSessions = async (db: Db, records: Session[]) => {
  if (records.length === 0) return
  await upsertAll(db, sessions, records)
  await db.sql.delete(sessionItems).where(isAmong(sessionItems.sessionId, idsOf(records)))
  await insertAll(
    db,
    sessionItems,
    records.flatMap(session => session.items.map((item, order) => ({ ...item, sessionId: session.id, order })))
  )
}

export const saveSessions = async (db: Db, records: Edited<Session>[]) =>
  putSessions(db, await revise(db, 'session', records))

export const eraseSessions = async (db: Db, ids: string[]) => {
  if (ids.length === 0) return
  await db.sql.delete(sessionItems).where(isAmong(sessionItems.sessionId, ids))
  await db.sql.delete(sessions).where(isAmong(sessions.id, ids))
}
