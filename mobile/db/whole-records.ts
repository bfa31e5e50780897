import type { RecordKind } from '@/domain/fields'
import type { WholeRecord } from '@/domain/wire'

import { eraseFolders, putFolders, readFolders } from './folders'
import { eraseSessions, putSessions, readSessions } from './sessions'
import type { Db } from './store'
import { folders, sessions, tasks } from './tables/library'
import { eraseTasks, putTasks, readTasks } from './tasks'

export const RECORD_TABLES = [
  { kind: 'folder', table: folders, erase: eraseFolders },
  { kind: 'task', table: tasks, erase: eraseTasks },
  { kind: 'session', table: sessions, erase: eraseSessions },
] as const

/** How many records sync handles between two waits, so that no stretch of its work holds up a cue. */
export const SLICE = 20

export const readWholeRecords = async (db: Db, wanted: { kind: RecordKind; recordId: string }[]) => {
  const read = async <T>(kind: RecordKind, readAll: (db: Db, ids: string[]) => Promise<T[]>) => {
    const ids = wanted.flatMap(entry => (entry.kind === kind ? entry.recordId : []))
    return ids.length === 0 ? [] : (await readAll(db, ids)).map(record => ({ kind, record }) as WholeRecord)
  }
  return [
    ...(await read('folder', readFolders)),
    ...(await read('task', readTasks)),
    ...(await read('session', readSessions)),
  ]
}

export const putWholeRecords = async (db: Db, wholes: WholeRecord[]) => {
  await putFolders(
    db,
    wholes.flatMap(({ kind, record }) => (kind === 'folder' ? record : []))
  )
  await putTasks(
    db,
    wholes.flatMap(({ kind, record }) => (kind === 'task' ? record : []))
  )
  await putSessions(
    db,
    wholes.flatMap(({ kind, record }) => (kind === 'session' ? record : []))
  )
}
