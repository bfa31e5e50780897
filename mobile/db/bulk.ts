import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Db } from './store'

// Far below SQLite's limit of 32,766 parameters a statement.
const ROWS_PER_INSERT = 500

/** `column in (…)` for any number of values, as one parameter. */
export const isAmong = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`

const chunksOf = <T>(rows: T[]) =>
  Array.from({ length: Math.ceil(rows.length / ROWS_PER_INSERT) }, (_, index) =>
    rows.slice(index * ROWS_PER_INSERT, (index + 1) * ROWS_PER_INSERT)
  )

export const insertAll = async <T extends SQLiteTable>(db: Db, table: T, rows: T['$inferInsert'][]) => {
  for (const chunk of chunksOf(rows)) await db.sql.insert(table).values(chunk)
}

export const upsertAll = async <T extends SQLiteTable & { id: SQLiteColumn }>(
  db: Db,
  table: T,
  rows: T['$inferInsert'][]
) => {
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map(key => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`])
  )
  for (const chunk of chunksOf(rows)) {
    await db.sql
      .insert(table as SQLiteTable)
      .values(chunk)
      .onConflictDoUpdate({ target: table.id, set })
  }
}
