import { eq, lte, sql } from 'drizzle-orm'

import { counted } from '@/domain/text'

import type { Backend } from './backend'
import { ApiError } from './faults'
import { digestOf } from './secrets'
import { rateCounts } from './tables'

type Limit = { key: string; max: number; minutes: number }

const MINUTE_MS = 60_000

export const LIMITS = {
  failedLoginsFor: (email: string): Limit => ({ key: `login for ${email}`, max: 10, minutes: 15 }),
  failedLoginsFrom: (address: string): Limit => ({ key: `login from ${address}`, max: 50, minutes: 15 }),
  registrationsFrom: (address: string, max: number): Limit => ({ key: `register from ${address}`, max, minutes: 60 }),
  callsBy: (userId: string): Limit => ({ key: `calls by ${userId}`, max: 600, minutes: 1 }),
}

/** Counts one use, and refuses the one that passes the limit. */
export const spend = async (backend: Backend, { key, max, minutes }: Limit) => {
  const now = backend.now()
  const fresh = { count: 1, resetsAt: now + minutes * MINUTE_MS }
  const isOver = lte(rateCounts.resetsAt, now)
  const [{ count, resetsAt } = fresh] = await backend.sql
    .insert(rateCounts)
    .values({ keyHash: digestOf(key), ...fresh })
    .onConflictDoUpdate({
      target: rateCounts.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateCounts.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounts.resetsAt} end`,
      },
    })
    .returning()
  if (count <= max) return
  const wait = counted(Math.ceil((resetsAt - now) / MINUTE_MS), 'minute')
  throw new ApiError('too_many_requests', `Too many attempts. Try again in ${wait}.`, {
    'Retry-After': String(Math.ceil((resetsAt - now) / 1000)),
  })
}

export const refund = (backend: Backend, { key }: Limit) =>
  backend.sql
    .update(rateCounts)
    .set({ count: sql`${rateCounts.count} - 1` })
    .where(eq(rateCounts.keyHash, digestOf(key)))

export const forgive = (backend: Backend, { key }: Limit) =>
  backend.sql.delete(rateCounts).where(eq(rateCounts.keyHash, digestOf(key)))
