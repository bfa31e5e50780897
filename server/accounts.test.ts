import { sql } from 'drizzle-orm'
import { afterAll, describe, expect, test, vi } from 'vitest'

import { DAY_MS } from '@/domain/limits'
import { freshEmail, openStandIn, PASSWORD } from '@/testing/sync/stand-in'
import { basicTask, premiumUser, registerUser, wireClient } from '@/testing/sync/wire-client'

import type { Backend } from './backend'
import { refuseEveryReceipt } from './entitlements'
import * as tables from './tables'

const server = await openStandIn()
afterAll(server.close)
const anyone = wireClient(server)
const refresh = (refreshToken: string) => anyone('/auth/refresh', { refreshToken })
const variant = (changes: Partial<Backend>) =>
  openStandIn({ now: server.now, ...changes }, { sql: server.backend.sql, close: server.close })

const everythingStored = async () =>
  JSON.stringify(await Promise.all(Object.values(tables).map(table => server.backend.sql.select().from(table))))

describe('signing in', () => {
  test('an address is the same without its case, outer spaces or invisible marks', async () => {
    const email = freshEmail()
    const made = await anyone('/auth/register', { email: ` ${email.toUpperCase()}\n`, password: PASSWORD })
    expect(made).toMatchObject({ status: 201, body: { expiresIn: 900, entitlement: { active: false } } })
    const again = await anyone('/auth/login', { email: `\u200e${email}`, password: PASSWORD })
    expect(again.body.userId).toBe(made.body.userId)
    expect(await anyone('/auth/register', { email, password: PASSWORD })).toMatchObject({
      status: 409,
      body: { error: { code: 'email_taken' } },
    })
  })

  test.each([
    [{ email: 'nobody' }, 'email: Enter an email address'],
    [{ email: 'a\0b@example.com' }, 'email: Enter an email address'],
    [{ password: '1234567' }, 'password: Use at least 8'],
    [{ password: 'x'.repeat(129) }, 'password: Use at most 128'],
    [{ password: 12345678 }, 'password: Choose a password'],
  ])('registering with %j is refused', async (changes, message) => {
    const { status, body } = await anyone('/auth/register', { email: freshEmail(), password: PASSWORD, ...changes })
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(message)])
  })

  test('a password matches however its accents are composed', async () => {
    const email = freshEmail()
    await anyone('/auth/register', { email, password: 'prāṇāyāma'.normalize('NFC') })
    expect((await anyone('/auth/login', { email, password: 'prāṇāyāma'.normalize('NFD') })).status).toBe(200)
  })

  test('an unknown address and a wrong password read alike', async () => {
    const { credentials } = await registerUser(server)
    const wrong = await anyone('/auth/login', { ...credentials, password: 'not the one' })
    const unknown = await anyone('/auth/login', { ...credentials, email: freshEmail() })
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body])
  })

  test('no password or token is stored as it is', async () => {
    const { accessToken, refreshToken } = await registerUser(server)
    expect(Buffer.from(accessToken, 'base64url')).toHaveLength(32)
    for (const secret of [accessToken, refreshToken, PASSWORD]) expect(await everythingStored()).not.toContain(secret)
  })
})

describe('tokens', () => {
  test('access lasts 15 minutes and refresh 90 days', async () => {
    const [user, idle] = [await premiumUser(server), await premiumUser(server)]
    server.passTime(15 * 60_000 - 1)
    expect((await user.call('/sync')).status).toBe(200)
    server.passTime(1)
    expect((await user.call('/sync')).status).toBe(401)
    server.passTime(89 * DAY_MS)
    expect((await refresh(user.refreshToken)).status).toBe(200)
    server.passTime(DAY_MS)
    expect((await refresh(idle.refreshToken)).status).toBe(401)
  })

  test('a refresh token works until a successor is used, in whatever order retries arrive', async () => {
    const { refreshToken: first } = await registerUser(server)
    const heard = (await refresh(first)).body.refreshToken
    const lateRetry = (await refresh(first)).body.refreshToken
    expect((await refresh(heard)).status).toBe(200)
    expect([(await refresh(first)).status, (await refresh(lateRetry)).status]).toEqual([401, 401])
  })

  test('logging out ends one device’s tokens only', async () => {
    const user = await premiumUser(server)
    const other = (await anyone('/auth/login', user.credentials)).body
    const successor = (await refresh(user.refreshToken)).body
    expect((await anyone('/auth/logout', user)).status).toBe(204)
    expect([(await user.call('/sync')).status, (await refresh(successor.refreshToken)).status]).toEqual([401, 401])
    expect((await refresh(other.refreshToken)).status).toBe(200)
  })
})

describe('limits', () => {
  test('ten failed logins lock an address for 15 minutes, even when made at once', async () => {
    const { credentials } = await registerUser(server)
    for (let count = 0; count < 12; count++) expect((await anyone('/auth/login', credentials)).status).toBe(200)
    const tries = await Promise.all(
      Array.from({ length: 14 }, (_, n) =>
        wireClient(server, '', `192.0.2.${n + 10}`)('/auth/login', { ...credentials, password: 'wrong' })
      )
    )
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10)
    const locked = await anyone('/auth/login', credentials)
    expect([locked.status, locked.headers.get('Retry-After')]).toEqual([429, '900'])
    server.passTime(15 * 60_000)
    expect((await anyone('/auth/login', credentials)).status).toBe(200)
  })

  test('one network address gets 50 failed logins', async () => {
    const guess = () => wireClient(server, '', '192.0.2.2')('/auth/login', { email: freshEmail(), password: 'wrong' })
    for (let count = 0; count < 50; count++) expect((await guess()).status).toBe(401)
    expect((await guess()).status).toBe(429)
  })

  test.each([
    { trustProxy: false, expected: [201, 429, 429] },
    { trustProxy: true, expected: [201, 429, 201] },
  ])('registrations count by address, with trustProxy $trustProxy', async ({ trustProxy, expected }) => {
    const call = wireClient(await variant({ registrationsPerHour: 1, trustProxy }), '', '192.0.2.3')
    const statuses = []
    for (const forwarded of ['198.51.100.1', '198.51.100.9, 198.51.100.1', '198.51.100.2']) {
      const body = { email: freshEmail(), password: PASSWORD }
      statuses.push((await call('/auth/register', body, { 'X-Forwarded-For': forwarded })).status)
    }
    expect(statuses).toEqual(expected)
  })

  test('a user gets 600 calls a minute', async () => {
    const user = await registerUser(server)
    for (let count = 0; count < 600; count++) expect((await user.call('/sync')).status).toBe(403)
    expect((await user.call('/sync')).status).toBe(429)
  })
})

describe('premium', () => {
  const receipt = () => ({ platform: 'sandbox', receipt: freshEmail() })

  test('both sync routes need it, and a sandbox receipt gives it to one account for 30 days', async () => {
    const [buyer, other, bought] = [await registerUser(server), await registerUser(server), receipt()]
    for (const reply of [await buyer.call('/sync'), await buyer.call('/sync', {})])
      expect(reply).toMatchObject({ status: 403, body: { error: { code: 'premium_required' } } })
    expect((await buyer.call('/billing/verify', bought)).body).toMatchObject({ active: true })
    expect((await buyer.call('/sync')).status).toBe(200)
    expect([(await other.call('/billing/verify', bought)).status, (await other.call('/sync')).status]).toEqual([
      409, 403,
    ])
    server.passTime(30 * DAY_MS)
    expect((await refresh(buyer.refreshToken)).body.entitlement.active).toBe(false)
  })

  test('no other receipt is accepted', async () => {
    const user = await registerUser(server)
    const strict = wireClient(await variant({ verifyReceipt: refuseEveryReceipt }), user.accessToken)
    expect((await user.call('/billing/verify', { ...receipt(), platform: 'ios' })).status).toBe(400)
    expect((await strict('/billing/verify', receipt())).status).toBe(400)
    expect((await user.call('/sync')).status).toBe(403)
  })

  test('an operator grants it and ends it, and a receipt does not shorten it', async () => {
    const user = await premiumUser(server)
    expect((await user.call('/billing/verify', receipt())).body).toEqual({ active: true, expiresAt: null })
    await server.operate('end', user.credentials.email.toUpperCase())
    expect((await user.call('/sync')).status).toBe(403)
    expect(await server.operate('grant', user.credentials.email, '7')).toContain(
      new Date(server.now() + 7 * DAY_MS).toISOString()
    )
    await expect(server.operate('grant', user.credentials.email, '1.5')).rejects.toThrow('days')
    await expect(server.operate('grant', 'nobody@example.com')).rejects.toThrow('No account')
  })
})

test('resetting a password signs every device out', async () => {
  const { credentials, refreshToken } = await registerUser(server)
  const password = (await server.operate('reset-password', credentials.email))?.split(' ').at(-1)
  expect([(await refresh(refreshToken)).status, (await anyone('/auth/login', credentials)).status]).toEqual([401, 401])
  expect((await anyone('/auth/login', { ...credentials, password })).status).toBe(200)
})

test('deleting an account takes its password and leaves nothing of it', async () => {
  const [user, other] = [await premiumUser(server), await premiumUser(server)]
  await user.push(basicTask())
  await user.call('/billing/verify', { platform: 'sandbox', receipt: user.userId })
  await other.push(basicTask())
  expect((await user.call('/auth/delete', { password: 'wrong' })).status).toBe(400)
  expect((await user.pull()).tasks).toHaveLength(1)
  expect((await user.call('/auth/delete', user.credentials)).status).toBe(204)
  for (const trace of [user.userId, user.credentials.email]) expect(await everythingStored()).not.toContain(trace)
  expect((await other.pull()).tasks).toHaveLength(1)
})

test('a failed query is logged without what the user wrote', async () => {
  const user = await premiumUser(server)
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined)
  await server.backend.sql.execute(sql`alter table records add constraint broken check (bytes < 0) not valid`)
  expect((await user.call('/sync', basicTask({ title: 'Private words' }))).status).toBe(500)
  await server.backend.sql.execute(sql`alter table records drop constraint broken`)
  expect(String(log.mock.calls)).toContain('POST /sync')
  expect(String(log.mock.calls)).not.toContain('Private words')
})
