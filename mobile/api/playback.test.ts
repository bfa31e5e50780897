import { v4 as uuid } from 'uuid'
import { expect, test } from 'vitest'

import { advance, obey, startRun } from '@/domain/playback/run'
import { newRecord } from '@/mobile/db/revisions'
import { saveSessions } from '@/mobile/db/sessions'
import { chainOf } from '@/testing/chains'
import { addTask, openApi } from '@/testing/open-api'
import { routine } from '@/testing/routines'

const titles = (chain: { tasks: { title: string }[] }) => chain.tasks.map(task => task.title).join('')

test("a folder plays its own tasks in order, and not its subfolders'", async () => {
  const { api } = await openApi()
  const id = await api.folders.create.mutate({ parentId: null, name: 'Week 1' })
  await expect(api.playback.chain.query({ kind: 'folder', id })).rejects.toThrow('This folder has no tasks to play')
  await addTask(api, routine('X'), await api.folders.create.mutate({ parentId: id, name: 'Extras' }))
  for (const title of 'CAB') await addTask(api, routine(title), id)
  const chain = await api.playback.chain.query({ kind: 'folder', id })
  expect([chain.title, titles(chain)]).toEqual(['Week 1', 'CAB'])
})

test('a session plays a task as often as it holds it, and leaves out deleted ones', async () => {
  const { api, context } = await openApi()
  const a = await addTask(api, routine('A'))
  const b = await addTask(api, routine('B'))
  const items = [a, b, a].map(taskId => ({ id: uuid(), taskId }))
  const session = { ...newRecord(), name: 'Morning', gapSec: 5, items }
  await context.home.write(db => saveSessions(db, [session]))
  const play = () => api.playback.chain.query({ kind: 'session', id: session.id })

  expect([titles(await play()), (await play()).gapSec]).toEqual(['ABA', 5])
  await api.deletions.delete.mutate([{ kind: 'task', id: a }])
  expect(titles(await play())).toBe('B')
  await expect(api.playback.chain.query({ kind: 'task', id: a })).rejects.toThrow('That task has been deleted')
  await api.deletions.delete.mutate([{ kind: 'task', id: b }])
  await expect(play()).rejects.toThrow('This session has no tasks to play')
})

test('a loop closed past the largest count that the editor allows is saved as it is', async () => {
  const { api } = await openApi()
  const endless = startRun(chainOf(routine('Om', { loopMode: 'infinite' })))
  const { chain, status, cuedSec, ...progress } = obey(advance(endless, 5_000_000), 'finishCycle')
  await api.playback.saveRun.mutate({ chain, progress })
  expect(await api.playback.savedRun.query()).toEqual({ chain, progress })
})

test('each voice notice is given once', async () => {
  const { claimNotice } = (await openApi()).api.playback
  const claims = (['silent', 'silent', 'replaced', 'silent'] as const).map(notice => claimNotice.mutate(notice))
  expect(await Promise.all(claims)).toEqual([true, false, true, false])
})
