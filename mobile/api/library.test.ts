import { expect, test } from 'vitest'

import { addTask, openApi } from '@/testing/open-api'
import { routine } from '@/testing/routines'

test('a saved task shows in its folder', async () => {
  const { api } = await openApi()
  const folderId = await api.folders.create.mutate({ parentId: null, name: 'Week 1' })
  await addTask(api, routine('Om', { loopMode: 'infinite' }), folderId)
  await api.items.duplicate.mutate({ kind: 'folder', id: folderId })
  const deletedAt = await api.deletions.delete.mutate([{ kind: 'folder', id: folderId }])
  await api.deletions.restore.mutate(deletedAt)
  expect((await api.folders.list.query(null))?.folders).toMatchObject([
    { name: 'Week 1', taskCount: 1, totalSec: Infinity },
    { name: 'Week 1 (2)', taskCount: 1, totalSec: Infinity },
  ])
  expect((await api.items.search.query('ÖM')).tasks).toMatchObject([{ totalSec: Infinity }, { inTitle: true }])
})
