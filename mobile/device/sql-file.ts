import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection } from '@/domain/sql-connection'

export const openSqlFile = async (name: string): Promise<SqlConnection> => {
  const database = await openDatabaseAsync(name)
  return {
    execute: async (sql, params) => {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync(params)
        return await result.getAllAsync()
      } finally {
        // After a failure this throws again, and would hide the cause.
        await statement.finalizeAsync().catch(() => undefined)
      }
    },
    close: () => database.closeAsync(),
  }
}
