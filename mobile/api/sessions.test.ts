import { v4 as uuid } from 'uuid'
import { expect, test } from 'vitest'

import { idsOf } from '@/domain/collections'
import { addTask, openApi } from '@/testing/open-api'
import { routine, step } from '@/testing/routines'

/** A session of the tasks A (10 s), B (20 s) and C (30 s), spelled as in "ABA". */
const openSession = async (spelling: string) => {
  const { api } = await openApi()
  const make = (title: string, seconds: number) => addTask(api, routine(title, { steps: [step(title, seconds)] }))
  const tasks = { A: await make('A', 10), B: await make('B', 20), C: await make('C', 30) }
  const taskIds = Array.from(spelling, letter => tasks[letter as keyof typeof tasks])
  const id = await api.sessions.create.mutate({ name: 'Morning', taskIds })
  const items = async () => (await api.sessions.get.query(id))?.items ?? []
  return {
    api,
    id,
    tasks,
    itemId: async (index: number) => idsOf(await items())[index] as string,
    spelled: async () => (await items()).map(item => item.task.title).join(''),
    add: (taskId: string) => api.sessions.addItem.mutate({ id, item: { id: uuid(), taskId } }),
    deleteA: () => api.deletions.delete.mutate([{ kind: 'task', id: tasks.A }]),
  }
}

test.each([
  ['', 0],
  ['B', 20],
  ['ABACA', 100],
])('the list and the editor agree that “%s” with a gap of 5 lasts %i s', async (spelling, totalSec) => {
  const { api, id } = await openSession(spelling)
  await api.sessions.setGap.mutate({ id, gapSec: 5 })
  expect(await api.sessions.list.query()).toMatchObject([{ totalSec, taskCount: spelling.length }])
  expect(await api.sessions.get.query(id)).toMatchObject({ totalSec })
})

test('an infinite task makes the total infinite, until it is deleted', async () => {
  const { api, id, add } = await openSession('A')
  const endless = await addTask(api, routine('Om', { loopMode: 'infinite' }))
  await add(endless)
  expect(await api.sessions.list.query()).toMatchObject([{ totalSec: Infinity }])
  expect(await api.sessions.get.query(id)).toMatchObject({ totalSec: Infinity })
  await api.deletions.delete.mutate([{ kind: 'task', id: endless }])
  expect(await api.sessions.list.query()).toMatchObject([{ totalSec: 10, taskCount: 1 }])
})

test('a deleted task keeps its places through every kind of edit', async () => {
  const { api, id, tasks, itemId, spelled, add, deleteA } = await openSession('ABACA')
  const deletedAt = await deleteA()
  await api.sessions.rename.mutate({ id, name: 'Evening' })
  await api.sessions.setGap.mutate({ id, gapSec: 5 })
  await api.sessions.moveItem.mutate({ id, itemId: await itemId(0), position: 1 })
  await add(tasks.C)
  await add(tasks.B)
  await api.sessions.removeItem.mutate({ id, itemId: await itemId(2) })
  expect(await spelled()).toBe('CBB')
  await api.deletions.restore.mutate(deletedAt)
  expect(await spelled()).toBe('ACABAB')
})

test('a removed item goes back to its place, once', async () => {
  const { api, id, tasks, itemId, spelled } = await openSession('ABACA')
  const item = { id: await itemId(2), taskId: tasks.A }
  const index = await api.sessions.removeItem.mutate({ id, itemId: item.id })
  expect(await spelled()).toBe('ABCA')
  await Promise.all([1, 2].map(() => api.sessions.addItem.mutate({ id, item, index })))
  expect(await spelled()).toBe('ABACA')
})

test('a full session says why, and places kept for deleted tasks can be freed', async () => {
  const { api, id, tasks, spelled, add, deleteA } = await openSession('AB'.repeat(100))
  await expect(add(tasks.C)).rejects.toThrow('at most 200 tasks. Remove one first.')
  const deletedAt = await deleteA()
  await expect(add(tasks.C)).rejects.toThrow('keeps 100 places for deleted tasks')
  await api.sessions.dropHiddenItems.mutate(id)
  await add(tasks.C)
  await api.deletions.restore.mutate(deletedAt)
  expect(await spelled()).toBe(`${'B'.repeat(100)}C`)
})

test('bad input and edits to a deleted session are refused', async () => {
  const { api, id, tasks, add } = await openSession('A')
  await expect(api.sessions.rename.mutate({ id, name: '  ' })).rejects.toThrow('Give the session a name')
  await expect(api.sessions.setGap.mutate({ id, gapSec: 601 })).rejects.toThrow('from 0 to 600')
  await api.deletions.delete.mutate([{ kind: 'session', id }])
  await expect(add(tasks.B)).rejects.toThrow('That session has been deleted.')
  expect([await api.sessions.get.query(id), await api.sessions.list.query()]).toEqual([null, []])
})

test('sessions are listed by name, whatever the case, with numbers in order', async () => {
  const { api } = await openSession('')
  for (const name of ['Week 10', 'week 2', 'Éveil']) await api.sessions.create.mutate({ name, taskIds: [] })
  expect((await api.sessions.list.query()).map(({ name }) => name)).toEqual(['Éveil', 'Morning', 'week 2', 'Week 10'])
})
