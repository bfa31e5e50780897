import { z } from 'zod'

import { childrenOf } from '@/domain/folder-tree'
import { MAX_LENGTH } from '@/domain/limits'
import { appended, lastIndexIn } from '@/domain/order'
import { Refusal } from '@/domain/refusal'
import { freeName } from '@/domain/text'
import { newFolder, readFolderTree, saveFolders } from '@/mobile/db/folders'
import { newRecord } from '@/mobile/db/revisions'
import { saveTasks } from '@/mobile/db/tasks'

import { bundledModules } from './bundled-modules'
import { libraryProcedure, router } from './procedures'

export const modulesRouter = router({
  list: libraryProcedure.query(bundledModules),

  /** Copies each module into a new root folder, and returns the folders' names. */
  import: libraryProcedure
    .input(z.array(z.string()).min(1, 'Choose a module'))
    .mutation(async ({ ctx: { db }, input: keys }) => {
      const chosen = bundledModules().filter(({ key }) => keys.includes(key))
      if (chosen.length < new Set(keys).size) throw new Refusal('There is no such module.')

      const roots = childrenOf(await readFolderTree(db), null)
      const taken = new Set(roots.map(folder => folder.name))
      const copies = chosen.map(({ key, name, tasks }) => {
        const folder = newFolder(db, null, freeName(name, taken, MAX_LENGTH.name))
        const records = tasks.map(task => ({ ...newRecord(), ...task, folderId: folder.id, sourceModule: key }))
        return { folder, tasks: appended(records, lastIndexIn([])) }
      })
      const folders = copies.map(copy => copy.folder)
      await saveFolders(db, appended(folders, lastIndexIn(roots)))
      await saveTasks(
        db,
        copies.flatMap(copy => copy.tasks)
      )
      return folders.map(folder => folder.name)
    }),
})
