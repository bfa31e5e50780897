import { isNotNull, isNull } from 'drizzle-orm'
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { CueOptions, Routine } from '@/domain/task'

// No foreign keys: sync may deliver a task before its folder.
const recordColumns = {
  id: text().primaryKey(),
  rev: text().notNull(),
  updatedAt: text().notNull(),
  /** Records deleted by one action share this instant, which is how a restore finds them. */
  deletedAt: text(),
}

export const folders = sqliteTable(
  'folders',
  {
    ...recordColumns,
    parentId: text(),
    name: text().notNull(),
    sortIndex: integer().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('folders_deleted').on(table.deletedAt).where(isNotNull(table.deletedAt))]
)

export const tasks = sqliteTable(
  'tasks',
  {
    ...recordColumns,
    folderId: text(),
    sortIndex: integer().notNull(),
    sourceModule: text(),
    title: text().notNull(),
    kind: text().$type<Routine['kind']>().notNull(),
    repeats: integer().notNull(),
    loopMode: text().$type<Routine['loopMode']>().notNull(),
    loopCount: integer().notNull(),
    restSec: integer().notNull(),
    chimeOnStep: integer({ mode: 'boolean' }).notNull(),
    notes: text().notNull(),
    cues: text({ mode: 'json' }).$type<CueOptions>().notNull(),
    // Derived on every write, so that lists and search never read steps.
    stepCount: integer().notNull(),
    /** Null for an infinite loop. */
    totalSec: integer(),
    /** The folded title, then each folded step word on its own line. */
    searchText: text().notNull(),
  },
  table => [
    index('tasks_in_folder')
      .on(table.folderId, table.sortIndex, table.id, table.totalSec)
      .where(isNull(table.deletedAt)),
    index('tasks_search').on(table.searchText).where(isNull(table.deletedAt)),
    index('tasks_deleted').on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ]
)

export const steps = sqliteTable(
  'steps',
  {
    id: text().notNull(),
    taskId: text().notNull(),
    order: integer().notNull(),
    word: text().notNull(),
    durationSec: integer().notNull(),
    repeats: integer().notNull(),
    waitForTap: integer({ mode: 'boolean' }).notNull(),
  },
  table => [primaryKey({ columns: [table.taskId, table.order] })]
)

export const sessions = sqliteTable('sessions', {
  ...recordColumns,
  name: text().notNull(),
  gapSec: integer().notNull(),
})

export const sessionItems = sqliteTable(
  'session_items',
  {
    id: text().notNull(),
    sessionId: text().notNull(),
    order: integer().notNull(),
    taskId: text().notNull(),
  },
  table => [primaryKey({ columns: [table.sessionId, table.order] }), index('items_of_task').on(table.taskId)]
)
