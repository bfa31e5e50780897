import { v4 as uuid } from 'uuid'

import type { Grant } from '@/domain/wire-account'

import { freshEmail, PASSWORD, type StandIn } from './stand-in'

type Row = Record<string, unknown> & { id: string }
type Lists = Record<'folders' | 'tasks' | 'steps' | 'sessions' | 'sessionItems', Row[]>

/** Any field of any reply. */
type Body = Grant &
  Lists & {
    error: { code: string; message: string }
    acked: string[]
    rejected: { rev: string; code: string; message: string }[]
    cursor: string
    hasMore: boolean
    liveIds?: string[]
  }

/** Speaks plain HTTP, with none of the app's code. A string body goes as it is. */
export const wireClient =
  (server: Pick<StandIn, 'fetch'>, accessToken = '', address?: string) =>
  async (path: string, body?: unknown, extraHeaders: Record<string, string> = {}) => {
    const response = await server.fetch(
      `http://stand-in.test${path}`,
      {
        method: body === undefined ? 'GET' : 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, ...extraHeaders },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      },
      address
    )
    const text = await response.text()
    return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') as Body }
  }

export const registerUser = async (server: Pick<StandIn, 'fetch'>) => {
  const credentials = { email: freshEmail(), password: PASSWORD }
  const { body: grant } = await wireClient(server)('/auth/register', credentials)
  const call = wireClient(server, grant.accessToken)
  return {
    ...grant,
    credentials,
    call,
    push: async (changes: object) => (await call('/sync', changes)).body,
    pull: async (since?: string) => (await call(since ? `/sync?since=${since}` : '/sync')).body,
  }
}

export const premiumUser = async (server: StandIn) => {
  const user = await registerUser(server)
  await server.operate('grant', user.credentials.email)
  return user
}

/** Seconds into the stand-in's first day. */
export const at = (second: number) => new Date(Date.parse('2027-01-01T00:00:00Z') + second * 1000).toISOString()

// These hold the basic fields alone: no rev, notes, cues, waitForTap or task order.
const basic = () => ({ id: uuid(), updatedAt: at(0), deletedAt: null as string | null })

export const basicFolder = (changes: object = {}) => ({
  ...basic(),
  parentId: null,
  name: 'Week 1',
  sortIndex: 0,
  createdAt: at(0),
  ...changes,
})

export const basicTask = (changes: object = {}, words = ['In', 'Out']) => {
  const task = {
    ...basic(),
    folderId: uuid(),
    title: 'Breath',
    kind: 'multi',
    repeats: 1,
    loopMode: 'off',
    loopCount: 1,
    restSec: 0,
    chimeOnStep: true,
    sourceModule: null,
    ...changes,
  }
  const steps = words.map((word, order) => ({ id: uuid(), taskId: task.id, order, word, durationSec: 4, repeats: 1 }))
  return { tasks: [task] as [typeof task], steps }
}

export const basicSession = (changes: object = {}, taskIds = [uuid()]) => {
  const session = { ...basic(), name: 'Morning', gapSec: 5, ...changes }
  const sessionItems = taskIds.map((taskId, order) => ({ id: uuid(), sessionId: session.id, taskId, order }))
  return { sessions: [session] as [typeof session], sessionItems }
}
