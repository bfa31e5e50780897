import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import { MAX_LENGTH } from '@/domain/limits'
import { routineSchema } from '@/domain/task'
import { withSuffix } from '@/domain/text'
import type { Change, WholeRecord } from '@/domain/wire'

type Copyable = Exclude<WholeRecord, { kind: 'folder' }>

const SUFFIX = ' (conflict copy)'

const withFreshId = <T>(child: T) => ({ ...child, id: randomUUID() })

const conflictCopyOf = ({ kind, record }: Copyable): WholeRecord => {
  const ids = { id: randomUUID(), rev: randomUUID() }
  if (kind === 'task') {
    const title = withSuffix(record.title, SUFFIX, MAX_LENGTH.title)
    return { kind, record: { ...record, ...ids, title, steps: record.steps.map(withFreshId) } }
  }
  const name = withSuffix(record.name, SUFFIX, MAX_LENGTH.name)
  return { kind, record: { ...record, ...ids, name, items: record.items.map(withFreshId) } }
}

/** What the user wrote, apart from where it stands. */
const contentOf = ({ kind, record }: Copyable) =>
  kind === 'task' ? routineSchema.parse(record) : [record.name, record.gapSec, record.items.map(item => item.taskId)]

const holdsAllOf = (winner: WholeRecord, loser: Copyable) =>
  winner.kind === loser.kind &&
  winner.record.deletedAt === null &&
  isDeepStrictEqual(contentOf(winner), contentOf(loser))

/** The records to store: the winner, then a copy of the loser where work would otherwise vanish unseen. */
export const merge = (stored: WholeRecord | undefined, { baseRev, ...pushed }: Change): WholeRecord[] => {
  if (!stored) return [pushed]
  const [winner, loser] = pushed.record.updatedAt > stored.record.updatedAt ? [pushed, stored] : [stored, pushed]
  const isConflict = baseRev !== undefined && baseRev !== stored.record.rev
  if (!isConflict || loser.kind === 'folder' || loser.record.deletedAt !== null) return [winner]
  return holdsAllOf(winner, loser) ? [winner] : [winner, conflictCopyOf(loser)]
}
