import { z } from 'zod'

import { characterCount } from './text'

export const PASSWORD_LENGTH = { min: 8, max: 128 }
const MAX_EMAIL_LENGTH = 254

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com'

// Pasted addresses bring along direction marks and zero-width spaces.
export const emailField = z
  .string(NOT_AN_EMAIL)
  .overwrite(text =>
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase()
  )
  .max(MAX_EMAIL_LENGTH, { error: `Use at most ${MAX_EMAIL_LENGTH} characters`, abort: true })
  .regex(/^[^\s@<>,\p{Cc}\p{Cs}]+@[^\s@<>,.\p{Cc}\p{Cs}]+(\.[^\s@<>,.\p{Cc}\p{Cs}]+)+$/u, NOT_AN_EMAIL)

const anyPassword = z.string('Enter your password').min(1, 'Enter your password')

export const newPasswordField = z
  .string('Choose a password')
  .refine(text => characterCount(text) >= PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
  .refine(text => characterCount(text) <= PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`)

export const registrationSchema = z.object({ email: emailField, password: newPasswordField })
export const loginSchema = z.object({ email: emailField, password: anyPassword })
export const accountDeletionSchema = z.object({ password: anyPassword })
export const refreshSchema = z.object({ refreshToken: z.string().min(1) })

/** `expiresAt` is null for premium without an end, and for none at all. */
export const entitlementSchema = z.object({ active: z.boolean(), expiresAt: z.string().nullable() })

export const grantSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The access token's life, in seconds. */
  expiresIn: z.number(),
  entitlement: entitlementSchema,
})

export type Credentials = z.infer<typeof loginSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type Grant = z.infer<typeof grantSchema>
