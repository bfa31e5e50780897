import { isNotNull } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordKind } from '@/domain/fields'
import type { WholeRecord } from '@/domain/wire'

/** Changes that the server has not acknowledged. Kept while signed out too, so that the first account gets them all. */
export const outbox = sqliteTable(
  'outbox',
  {
    seq: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<RecordKind>().notNull(),
    recordId: text().notNull(),
    /** Null for a new record. */
    baseRev: text(),
    /** The record as it was sent. Null until then, when the entry stands for whatever the record holds now. */
    sent: text({ mode: 'json' }).$type<WholeRecord>(),
    /** Why the server refused the record. Such an entry waits for the next save, or for Sync now. */
    rejection: text(),
  },
  table => [
    index('outbox_record').on(table.recordId),
    index('outbox_rejected').on(table.seq).where(isNotNull(table.rejection)),
  ]
)
