import { eq } from 'drizzle-orm'

import type { Backend } from './backend'
import { signedOut } from './faults'
import { users } from './tables'

/** Runs `work` in a transaction that has the user's row to itself, so that one account's writes take turns. */
export const withUserLocked = <T>(
  backend: Backend,
  userId: string,
  work: (locked: Backend, user: typeof users.$inferSelect) => Promise<T>
) =>
  backend.sql.transaction(async tx => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
    if (!user) throw signedOut()
    return work({ ...backend, sql: tx }, user)
  })
