export type SqlValue = string | number | null

/** One open SQLite file. The device provides it and the database layer drives it. */
export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, params: SqlValue[]) => Promise<unknown[][]>
  close: () => Promise<void>
}
