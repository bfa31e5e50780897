import { accountDeletionSchema, loginSchema, registrationSchema } from '@/domain/wire-account'

import { procedure, router } from './procedures'

// These wait on the network, so unlike the other procedures they do not hold the store.
export const accountRouter = router({
  state: procedure.query(({ ctx }) => ctx.account.readState()),
  offer: procedure.query(({ ctx }) => ctx.account.readOffer()),

  register: procedure.input(registrationSchema).mutation(({ ctx, input }) => ctx.account.register(input)),
  logIn: procedure.input(loginSchema).mutation(({ ctx, input }) => ctx.account.logIn(input)),
  logOut: procedure.mutation(({ ctx }) => ctx.account.logOut()),
  delete: procedure
    .input(accountDeletionSchema)
    .mutation(({ ctx, input }) => ctx.account.deleteAccount(input.password)),

  purchase: procedure.mutation(({ ctx }) => ctx.account.purchase()),
  restorePurchases: procedure.mutation(({ ctx }) => ctx.account.restorePurchases()),
  syncNow: procedure.mutation(({ ctx }) => ctx.account.syncNow()),
})
