import { z } from 'zod'

import { Refusal } from '@/domain/refusal'

import { describeIssues } from './faults'

const flag = z.stringbool().default(false)

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.string().optional(),
    SANDBOX_BILLING: flag,
    TRUST_PROXY: flag,
    REGISTRATIONS_PER_HOUR: z.coerce.number().int().min(1).default(20),
    NODE_ENV: z.string().optional(),
  })
  .refine(({ SANDBOX_BILLING, NODE_ENV }) => !(SANDBOX_BILLING && NODE_ENV === 'production'), {
    path: ['SANDBOX_BILLING'],
    error: 'It gives premium to anyone, so it cannot be used with NODE_ENV=production',
  })

export type ServerSettings = z.infer<typeof settingsSchema>

/** An empty variable counts as unset: an empty HOST would otherwise mean every interface. */
export const readServerSettings = (env: Record<string, string | undefined>) => {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)))
  if (!result.success) throw new Refusal(describeIssues(result.error))
  return result.data
}
