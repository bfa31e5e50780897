import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** What stays on this device whichever account is signed in, such as settings. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
})
