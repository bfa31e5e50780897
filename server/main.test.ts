import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { v4 as uuid } from 'uuid'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'

import { overHttp, runBackend } from '@/testing/sync/backend-process'
import { newPostgresDatabase } from '@/testing/sync/stand-in'
import { basicTask, registerUser, wireClient } from '@/testing/sync/wire-client'

// Outside the checkout, where no other package can be found.
const copy = await mkdtemp(join(tmpdir(), 'routines-backend-'))
beforeAll(() => promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build-backend.ts', copy]))
afterAll(() => rm(copy, { recursive: true }))

const run = (settings: Record<string, string>, ...args: string[]) => {
  const backend = runBackend(['backend.mjs', ...args], settings, copy)
  onTestFinished(() => backend.stop().then(() => undefined))
  return backend
}

test('the built backend runs elsewhere on plain Node, refuses receipts, and keeps its data', async () => {
  const settings = { DATABASE_URL: (await newPostgresDatabase()) ?? '', HOST: '' }
  const first = run(settings)
  const url = await first.url()
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  const user = await registerUser(overHttp(url))
  expect((await user.call('/health')).body).toEqual({ ok: true })
  expect((await user.call('/billing/verify', { platform: 'sandbox', receipt: 'any' })).status).toBe(400)
  expect(await first.stop()).toEqual({ code: 0, output: `Backend listening on ${url}\n` })

  expect(await run(settings, 'grant', user.credentials.email).ended).toMatchObject({ code: 0 })
  const call = wireClient(overHttp(await run(settings).url()), user.accessToken)
  await call('/sync', basicTask())
  expect((await call('/sync')).body.tasks).toHaveLength(1)
  expect((await call('/sync', ' '.repeat(1024 * 1024 + 1))).status).toBe(413)
})

test.each([
  [{ SANDBOX_BILLING: '1', NODE_ENV: 'production' }, 'cannot be used with NODE_ENV=production'],
  [{ PORT: 'eighty' }, 'PORT:'],
])('it refuses to start with %j', async (settings, message) => {
  const { code, output } = await run(settings).ended
  expect([code, output]).toEqual([1, expect.stringContaining(message)])
})

test.runIf(process.env.TEST_DATABASE_URL)('instances that start together share one PostgreSQL', async () => {
  const settings = { DATABASE_URL: (await newPostgresDatabase()) as string, SANDBOX_BILLING: '1' }
  const urls = await Promise.all([run(settings).url(), run(settings).url(), run(settings).url()])
  const user = await registerUser(overHttp(urls[0]))
  await user.call('/billing/verify', { platform: 'sandbox', receipt: 'any' })

  const id = uuid()
  const pushes = Array.from({ length: 20 }, (_, n) => basicTask({ id, rev: uuid(), baseRev: null, title: `Edit ${n}` }))
  await Promise.all(urls.flatMap(url => pushes.map(body => wireClient(overHttp(url), user.accessToken)('/sync', body))))
  expect((await user.pull()).tasks).toHaveLength(20)
})
