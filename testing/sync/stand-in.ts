import { randomUUID } from 'node:crypto'
import { PGlite } from '@electric-sql/pglite'
import pg from 'pg'

import { createApp } from '@/server/app'
import type { Backend } from '@/server/backend'
import { openPglite, openPostgres, type Database } from '@/server/database'
import { sandboxVerifier } from '@/server/entitlements'
import { COMMANDS } from '@/server/operator'

export const PASSWORD = 'correct horse battery'
export const freshEmail = () => `${randomUUID()}@example.com`

/** Set by scripts/test-on-postgres.sh. Without it the tests run on PGlite. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL

/** The address of a new, empty database, or null without PostgreSQL. */
export const newPostgresDatabase = async () => {
  if (!POSTGRES_URL) return null
  const url = new URL(POSTGRES_URL)
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`
  const admin = new pg.Client({ connectionString: POSTGRES_URL })
  await admin.connect()
  await admin.query(`create database ${url.pathname.slice(1)}`).finally(() => admin.end())
  return url.href
}

const openEmptyDatabase = async () => {
  const url = await newPostgresDatabase()
  return url ? openPostgres(url) : openPglite(new PGlite())
}

/** The real backend in memory, with a clock of its own. */
export const openStandIn = async (changes: Partial<Backend> = {}, database?: Database) => {
  const { sql, close } = database ?? (await openEmptyDatabase())
  let time = Date.parse('2027-01-01T00:00:00Z')
  const now = () => time
  const backend: Backend = {
    sql,
    now,
    verifyReceipt: sandboxVerifier(now),
    passwordCost: 4,
    registrationsPerHour: Infinity,
    trustProxy: false,
    ...changes,
  }
  const app = createApp(backend)
  return {
    backend,
    close,
    now,
    passTime: (ms: number) => void (time += ms),
    fetch: async (url: string, init: RequestInit = {}, remoteAddress = '192.0.2.1') =>
      app.request(url, init, { incoming: { socket: { remoteAddress } } }),
    operate: async (name: string, ...args: string[]) => COMMANDS.get(name)?.(backend, args),
  }
}

export type StandIn = Awaited<ReturnType<typeof openStandIn>>
