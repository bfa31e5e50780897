import { isNull } from 'drizzle-orm'

import type { Folder } from '@/domain/folder'
import { buildFolderTree } from '@/domain/folder-tree'

import { isAmong, upsertAll } from './bulk'
import { instantAfter, newRecord, revise, type Edited } from './revisions'
import type { Db } from './store'
import { folders } from './tables/library'

export const newFolder = (db: Db, parentId: string | null, name: string) => ({
  ...newRecord(),
  parentId,
  name,
  createdAt: instantAfter(db, null),
})

export const readFolderTree = async (db: Db) => {
  const { id, parentId, name, sortIndex } = folders
  return (db.folderTree ??= buildFolderTree(
    await db.sql.select({ id, parentId, name, sortIndex }).from(folders).where(isNull(folders.deletedAt))
  ))
}

/** Deleted ones too, in no particular order. */
export const readFolders = (db: Db, ids: string[]): Promise<Folder[]> =>
  db.sql.select().from(folders).where(isAmong(folders.id, ids))

/** Stores records as they are. The user's own changes go through `saveFolders`. */
export const putFolders = async (db: Db, records: Folder[]) => {
  if (records.length > 0) db.folderTree = null
  await upsertAll(db, folders, records)
}

export const saveFolders = async (db: Db, records: Edited<Folder>[]) =>
  putFolders(db, await revise(db, 'folder', records))

export const eraseFolders = async (db: Db, ids: string[]) => {
  if (ids.length === 0) return
  db.folderTree = null
  await db.sql.delete(folders).where(isAmong(folders.id, ids))
}
