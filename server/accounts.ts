import { eq } from 'drizzle-orm'

import type { Credentials } from '@/domain/wire-account'

import type { Backend } from './backend'
import { ApiError, signedOut } from './faults'
import { forgive, LIMITS, refund, spend } from './rate-limits'
import { hashPassword, passwordMatches } from './secrets'
import { tokens, users } from './tables'
import { startSignIn } from './tokens'
import { withUserLocked } from './user-lock'

type User = typeof users.$inferSelect

export const findUser = async (backend: Backend, email: string) =>
  (await backend.sql.select().from(users).where(eq(users.email, email)))[0]

export const register = async (backend: Backend, { email, password }: Credentials, address: string) => {
  await spend(backend, LIMITS.registrationsFrom(address, backend.registrationsPerHour))
  const [user] = await backend.sql
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password, backend.passwordCost) })
    .onConflictDoNothing()
    .returning()
  if (!user) throw new ApiError('email_taken', 'That email address already has an account. Sign in instead.')
  return startSignIn(backend, user.id)
}

/** An attempt counts as failed until it succeeds, so that many at once cannot pass the limit. */
const userWithCredentials = async (backend: Backend, { email, password }: Credentials, address: string) => {
  await spend(backend, LIMITS.failedLoginsFrom(address))
  await spend(backend, LIMITS.failedLoginsFor(email))
  const user = await findUser(backend, email)
  if (!user) {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password, backend.passwordCost)
    return null
  }
  if (!(await passwordMatches(password, user.passwordHash))) return null
  await refund(backend, LIMITS.failedLoginsFrom(address))
  await refund(backend, LIMITS.failedLoginsFor(email))
  return user
}

export const logIn = async (backend: Backend, credentials: Credentials, address: string) => {
  const user = await userWithCredentials(backend, credentials, address)
  if (!user) throw new ApiError('unauthorized', 'Wrong email address or password.')
  return startSignIn(backend, user.id)
}

/** Everything else that the server holds of the user goes with the row. */
export const deleteAccount = async (backend: Backend, userId: string, password: string, address: string) => {
  const [user] = await backend.sql.select().from(users).where(eq(users.id, userId))
  if (!user) throw signedOut()
  // Not a 401, which would tell the client that its token had run out.
  if (!(await userWithCredentials(backend, { email: user.email, password }, address)))
    throw new ApiError('invalid', 'Wrong password.')
  await backend.sql.delete(users).where(eq(users.id, userId))
}

/** Signs every device out. */
export const resetPassword = async (backend: Backend, { id, email }: User, password: string) => {
  const passwordHash = await hashPassword(password, backend.passwordCost)
  await withUserLocked(backend, id, async locked => {
    await locked.sql.update(users).set({ passwordHash }).where(eq(users.id, id))
    await locked.sql.delete(tokens).where(eq(tokens.userId, id))
  })
  await forgive(backend, LIMITS.failedLoginsFor(email))
}
