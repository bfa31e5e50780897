import Database from 'libsql'

import type { SqlConnection } from '@/domain/sql-connection'

/** Real SQLite in Node, behind the interface that the phone's file has. */
export const openNodeSqlFile = (path = ':memory:'): SqlConnection => {
  const database = new Database(path)
  return {
    execute: (sql, params) =>
      new Promise(resolve => {
        const statement = database.prepare(sql)
        if (statement.columns().length > 0) return resolve(statement.raw(true).all(params) as unknown[][])
        statement.run(params)
        resolve([])
      }),
    close: () => Promise.resolve(void database.close()),
  }
}
