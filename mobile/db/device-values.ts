import { eq } from 'drizzle-orm'
import type { z } from 'zod'

import type { Db } from './store'
import { deviceValues } from './tables/device'

/** One value that stays on this device. `read` gives null until it is first written. */
export const deviceValue = <T>(key: string, schema: z.ZodType<T>) => ({
  read: async (db: Db) => {
    const [row] = await db.sql.select().from(deviceValues).where(eq(deviceValues.key, key))
    return row ? schema.parse(row.value) : null
  },
  write: async (db: Db, value: T) => {
    await db.sql
      .insert(deviceValues)
      .values({ key, value })
      .onConflictDoUpdate({ target: deviceValues.key, set: { value } })
  },
  clear: async (db: Db) => {
    await db.sql.delete(deviceValues).where(eq(deviceValues.key, key))
  },
})
