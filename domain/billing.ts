import { z } from 'zod'

export const SANDBOX_PLATFORM = 'sandbox'

/** A store's proof of purchase. Only the backend decides what it is worth. */
export const receiptSchema = z.object({ platform: z.string().min(1).max(40), receipt: z.string().min(1) })

export type Receipt = z.infer<typeof receiptSchema>

export type Offer = { priceText: string; isSandbox: boolean }

/** The device's store. A store error rejects with a `Refusal`. */
export type Billing = {
  getOffer: () => Promise<Offer>
  /** Null where the user cancels. */
  purchase: () => Promise<Receipt | null>
  /** Asks the store for an earlier purchase. */
  restore: () => Promise<Receipt | null>
  /** The purchase that the device holds now, read without the network. */
  getEntitlement: () => Promise<Receipt | null>
}
