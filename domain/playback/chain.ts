import { z } from 'zod'

import { idField } from '../fields'
import type { Routine } from '../task'

/** What the Player plays: one task, a folder's tasks or a session's. */
export type Chain = { title: string; gapSec: number; tasks: Routine[] }

export const chainSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('task'), id: idField }),
  z.object({ kind: z.literal('folder'), id: idField.nullable() }),
  z.object({ kind: z.literal('session'), id: idField }),
])

export type ChainSource = z.infer<typeof chainSourceSchema>
