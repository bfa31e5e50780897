import { subtreeOf } from '@/domain/folder-tree'

import { liveTaskIds } from './deletions'
import { newFolder, saveFolders } from './folders'
import { requireFolder } from './listing'
import { newRecord } from './revisions'
import { requireTask } from './siblings'
import type { Db } from './store'
import { readTasks, saveTasks } from './tasks'

type Copy = { id: string; name: string }

export const copyTask = async (db: Db, id: string, copy: Copy) =>
  saveTasks(db, [{ ...(await requireTask(db, id)), ...newRecord(), id: copy.id, title: copy.name }])

/** Copies the folder with everything inside it, into the same parent. */
export const copyFolder = async (db: Db, id: string, copy: Copy) => {
  const nodes = subtreeOf(await requireFolder(db, id))
  const copyIds = new Map(nodes.map(node => [node.id, node.id === id ? copy.id : newRecord().id]))
  const inCopy = (folderId: string | null) => (folderId === null ? null : (copyIds.get(folderId) ?? folderId))

  const tasks = await readTasks(db, await liveTaskIds(db, [], [...copyIds.keys()]))
  await saveTasks(
    db,
    tasks.map(task => ({ ...task, ...newRecord(), folderId: inCopy(task.folderId) }))
  )
  await saveFolders(
    db,
    nodes.map(node => ({
      ...newFolder(db, inCopy(node.parentId), node.id === id ? copy.name : node.name),
      id: copyIds.get(node.id) as string,
      sortIndex: node.sortIndex,
    }))
  )
}
