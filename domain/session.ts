import { z } from 'zod'

import { idField, recordFields, requiredTextField, wholeNumberField } from './fields'
import { MAX_LENGTH, MAX_SESSION_ITEMS, RANGES } from './limits'

export const sessionItemSchema = z.object({ id: idField, taskId: idField })

export const sessionSchema = z.object({
  ...recordFields,
  name: requiredTextField(MAX_LENGTH.name, 'Give the session a name'),
  gapSec: wholeNumberField(RANGES.gapSec),
  /** Includes items whose task is deleted, so that a restored task gets its places back. */
  items: z.array(sessionItemSchema).max(MAX_SESSION_ITEMS, `A session holds at most ${MAX_SESSION_ITEMS} tasks`),
})

export type Session = z.infer<typeof sessionSchema>
