import { randomUUID } from 'node:crypto'
import { and, eq, gt, ne, sql } from 'drizzle-orm'

import { DAY_MS } from '@/domain/limits'
import type { Grant } from '@/domain/wire-account'

import type { Backend } from './backend'
import { readEntitlement } from './entitlements'
import { signedOut } from './faults'
import { LIMITS, spend } from './rate-limits'
import { digestOf, newToken } from './secrets'
import { tokens } from './tables'
import { withUserLocked } from './user-lock'

const ACCESS_SEC = 15 * 60
export const REFRESH_MS = 90 * DAY_MS

type Lineage = Pick<typeof tokens.$inferSelect, 'userId' | 'signInId' | 'parentHash'>

const issue = async (backend: Backend, lineage: Lineage): Promise<Grant> => {
  const [accessToken, refreshToken] = [newToken(), newToken()]
  await backend.sql.insert(tokens).values({
    ...lineage,
    accessHash: digestOf(accessToken),
    refreshHash: digestOf(refreshToken),
    issuedAt: backend.now(),
  })
  const { userId } = lineage
  return {
    userId,
    accessToken,
    refreshToken,
    expiresIn: ACCESS_SEC,
    entitlement: await readEntitlement(backend, userId),
  }
}

export const startSignIn = (backend: Backend, userId: string) =>
  issue(backend, { userId, signInId: randomUUID(), parentHash: null })

const findRefreshToken = async (backend: Backend, refreshToken: string) => {
  const [found] = await backend.sql
    .select()
    .from(tokens)
    .where(and(eq(tokens.refreshHash, digestOf(refreshToken)), gt(tokens.issuedAt, backend.now() - REFRESH_MS)))
  return found
}

const ofSameSignIn = ({ userId, signInId }: Lineage) => and(eq(tokens.userId, userId), eq(tokens.signInId, signInId))

/** A refresh token stays valid until one issued for it is used, so that a lost reply signs no one out. */
export const renewSignIn = async (backend: Backend, refreshToken: string) => {
  const used = await findRefreshToken(backend, refreshToken)
  if (!used) throw signedOut()
  await spend(backend, LIMITS.callsBy(used.userId))
  return withUserLocked(backend, used.userId, async locked => {
    // A logout or a password reset may have held the lock first.
    if (!(await findRefreshToken(locked, refreshToken))) throw signedOut()
    const { userId, signInId, refreshHash } = used
    const isNoSuccessor = sql`${tokens.parentHash} is distinct from ${refreshHash}`
    await locked.sql.delete(tokens).where(and(ofSameSignIn(used), ne(tokens.refreshHash, refreshHash), isNoSuccessor))
    return issue(locked, { userId, signInId, parentHash: refreshHash })
  })
}

export const endSignIn = async (backend: Backend, refreshToken: string) => {
  const used = await findRefreshToken(backend, refreshToken)
  if (used) await withUserLocked(backend, used.userId, locked => locked.sql.delete(tokens).where(ofSameSignIn(used)))
}

/** The user that an access token stands for. Each call counts against that user's limit. */
export const authenticate = async (backend: Backend, accessToken: string) => {
  const [found] = await backend.sql
    .select({ userId: tokens.userId })
    .from(tokens)
    .where(and(eq(tokens.accessHash, digestOf(accessToken)), gt(tokens.issuedAt, backend.now() - ACCESS_SEC * 1000)))
  if (!found) throw signedOut()
  await spend(backend, LIMITS.callsBy(found.userId))
  return found.userId
}
