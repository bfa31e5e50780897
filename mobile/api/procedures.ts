import { initTRPC } from '@trpc/server'
import { ZodError } from 'zod'

import { Refusal } from '@/domain/refusal'
import type { Store } from '@/mobile/db/store'

import type { ApiContext } from './context'

/** Calls never leave the process, so values pass uncopied, and Infinity survives. */
export const passThrough = { serialize: (value: unknown) => value, deserialize: (value: unknown) => value }

const messageFor = (cause: unknown, type: string) => {
  if (cause instanceof Refusal) return cause.message
  if (cause instanceof ZodError) return cause.issues.map(issue => issue.message).join('. ')
  return type === 'mutation'
    ? 'Could not save, so nothing was changed. Check that the device has free space, then try again.'
    : 'Could not read your library.'
}

const trpc = initTRPC.context<ApiContext>().create({
  allowOutsideOfServer: true,
  transformer: passThrough,
  errorFormatter: ({ shape, error, type }) => ({ ...shape, message: messageFor(error.cause, type) }),
})

export const { router, procedure } = trpc

/** Holds the store for the whole call, and makes each mutation one transaction. */
const procedureOn = (storeOf: (context: ApiContext) => Store) =>
  procedure.use(({ ctx, type, next }) =>
    storeOf(ctx)[type === 'mutation' ? 'write' : 'read'](async db => {
      const result = await next({ ctx: { db } })
      if (!result.ok) throw result.error
      return result
    })
  )

export const libraryProcedure = procedureOn(context => context.library())
export const deviceProcedure = procedureOn(context => context.home)
