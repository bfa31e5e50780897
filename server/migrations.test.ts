import { readFile } from 'node:fs/promises'
import { PGlite } from '@electric-sql/pglite'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'

import { DAY_MS } from '@/domain/limits'
import { newPostgresDatabase, openStandIn, PASSWORD } from '@/testing/sync/stand-in'
import { at, basicFolder, wireClient } from '@/testing/sync/wire-client'

import { openPglite, openPostgres } from './database'

const REFRESH_TOKEN = 'MqLxcnNtVPqSM_8VqOWPgodUPKs8U2-W1l-0uIVHgk0'
const id = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

const openFixture = async () => {
  const dump = await readFile('server/fixtures/first-release.sql', 'utf8')
  const url = await newPostgresDatabase()
  if (!url) {
    const embedded = new PGlite()
    await embedded.exec(dump)
    return openPglite(embedded)
  }
  const loader = new pg.Client({ connectionString: url })
  await loader.connect()
  await loader.query(dump).finally(() => loader.end())
  return openPostgres(url)
}

test('a database of the first release opens whole', async () => {
  const server = await openStandIn({}, await openFixture())
  onTestFinished(server.close)
  server.passTime(32 * DAY_MS)
  const anyone = wireClient(server)

  const { body: grant } = await anyone('/auth/refresh', { refreshToken: REFRESH_TOKEN })
  expect(grant.entitlement).toEqual({ active: true, expiresAt: '2027-03-03T00:00:00.000Z' })
  const call = wireClient(server, grant.accessToken)
  // This revision was merged and its tombstone purged, so repeating it must store nothing.
  await call('/sync', { folders: [basicFolder({ id: id(9), rev: id(109) })] })
  expect((await call('/sync')).body).toMatchObject({
    folders: [
      { id: id(1), rev: id(101), name: 'Mantra', parentId: null, deletedAt: null },
      { id: id(4), name: 'Old', parentId: id(1), deletedAt: at(5) },
    ],
    tasks: [{ id: id(2), folderId: id(1), title: 'ॐ Japa', notes: 'Sit tall', loopCount: 3, cues: { sayNext: true } }],
    steps: [
      { word: 'Om', durationSec: 4, waitForTap: false },
      { word: 'Shanti', durationSec: 4, waitForTap: true },
    ],
    sessions: [{ id: id(3), name: 'Morning', gapSec: 5 }],
    sessionItems: [{ taskId: id(2) }, { taskId: id(2) }],
    liveIds: { length: 4 },
  })

  const { body: free } = await anyone('/auth/login', { email: 'free@example.com', password: PASSWORD })
  expect(free.entitlement.active).toBe(false)
  const receipt = { platform: 'sandbox', receipt: 'first-receipt' }
  expect((await wireClient(server, free.accessToken)('/billing/verify', receipt)).status).toBe(409)
})
