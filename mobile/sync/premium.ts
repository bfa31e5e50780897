import type { Billing, Receipt } from '@/domain/billing'
import { Refusal } from '@/domain/refusal'
import { entitlementSchema } from '@/domain/wire-account'

import { isRefusedAs } from './http'
import type { SignIn } from './sign-in'

/** Turns the store's receipts into premium. Only the server's answer turns sync on. */
export const createPremium = (billing: Billing) => {
  let lastAnswered: string | null = null

  const redeem = async (signIn: SignIn, receipt: Receipt) => {
    try {
      const { active } = await signIn.call({ path: '/billing/verify', body: receipt, reply: entitlementSchema })
      lastAnswered = receipt.receipt
      await signIn.setPremium(active)
    } catch (error) {
      if (isRefusedAs('invalid', error) || isRefusedAs('receipt_taken', error)) lastAnswered = receipt.receipt
      throw error
    }
  }

  const unanswered = async () => {
    const held = await billing.getEntitlement()
    return held?.receipt === lastAnswered ? null : held
  }

  return {
    /** Finds premium that was granted, renewed, bought on another device, or bought while the server was away. */
    recheck: async (signIn: SignIn) => {
      const receipt = await unanswered()
      await (receipt ? redeem(signIn, receipt) : signIn.renew())
    },

    /** Nobody pays twice, whether they bought elsewhere or the server has yet to hear. Cancelling changes nothing. */
    purchase: async (signIn: SignIn) => {
      await signIn.renew()
      if (signIn.isPremium()) return
      const receipt = (await unanswered()) ?? (await billing.purchase())
      if (!receipt) return
      await redeem(signIn, receipt)
      if (!signIn.isPremium()) throw new Refusal('That subscription has ended, so sync stays off.')
    },

    restore: async (signIn: SignIn) => {
      await signIn.renew()
      if (signIn.isPremium()) return
      const receipt = await billing.restore()
      if (receipt) await redeem(signIn, receipt)
      if (!signIn.isPremium()) throw new Refusal('No purchase was found to restore.')
    },
  }
}
