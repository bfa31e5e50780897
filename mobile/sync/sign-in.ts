import { Mutex } from 'async-mutex'
import { z } from 'zod'

import { Refusal } from '@/domain/refusal'
import { grantSchema, type Grant } from '@/domain/wire-account'

import { isRefusedAs, request, type Call } from './http'
import type { Link } from './link'

// About 1,000 bytes with the longest address, where secure storage may refuse more than 2,048.
const savedSchema = z.object({
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  isPremium: z.boolean(),
})

export type SavedSignIn = z.infer<typeof savedSchema>

export const savedFrom = (email: string, { accessToken, refreshToken, entitlement }: Grant): SavedSignIn => ({
  email,
  accessToken,
  refreshToken,
  isPremium: entitlement.active,
})

/** Tokens that cannot be read, as after a phone is restored from a backup, mean signed out. */
export const readSavedSignIn = (link: Link) =>
  link.tokenStore
    .read()
    .then(text => savedSchema.nullable().parse(JSON.parse(text ?? 'null')))
    .catch(() => null)

export class SignedOut extends Refusal {
  constructor() {
    super('You have been signed out. Sign in again to sync.')
  }
}

/** One account's tokens, from signing in until signing out. After that it sends and saves nothing. */
export const createSignIn = (link: Link, first: SavedSignIn, onExpired: () => void) => {
  let saved = first
  let hasEnded = false
  const renewal = new Mutex()

  const save = async (changes: Partial<SavedSignIn>) => {
    if (hasEnded) throw new SignedOut()
    saved = { ...saved, ...changes }
    await link.tokenStore.write(JSON.stringify(saved))
  }

  const send = <T>(call: Call<T>) =>
    hasEnded ? Promise.reject(new SignedOut()) : request(link, call, saved.accessToken)

  const end = async () => {
    hasEnded = true
    await link.tokenStore.clear()
  }

  /** Also learns whether the account has premium. Calls that overlap share one request. */
  const renew = (stale = saved.accessToken) =>
    renewal.runExclusive(async () => {
      if (saved.accessToken !== stale) return
      try {
        const body = { refreshToken: saved.refreshToken }
        await save(savedFrom(saved.email, await send({ path: '/auth/refresh', body, reply: grantSchema })))
      } catch (error) {
        if (hasEnded || !isRefusedAs('unauthorized', error)) throw error
        onExpired()
        await end()
        throw new SignedOut()
      }
    })

  return {
    email: first.email,
    isPremium: () => saved.isPremium,
    setPremium: (isPremium: boolean) => save({ isPremium }),
    renew,
    end,

    /** A 401 gets one refresh and one more try. */
    call: async <T>(call: Call<T>) => {
      const { accessToken } = saved
      try {
        return await send(call)
      } catch (error) {
        if (!isRefusedAs('unauthorized', error)) throw error
        await renew(accessToken)
        return send(call)
      }
    },

    /** Signing out must work offline, so the server is told without waiting for it. Unheard, the tokens run out. */
    logOut: async () => {
      const body = { refreshToken: saved.refreshToken }
      request(link, { path: '/auth/logout', body, reply: z.unknown() }).catch(() => undefined)
      await end()
    },
  }
}

export type SignIn = ReturnType<typeof createSignIn>
