import { v4 as uuid } from 'uuid'

import { TOO_DEEP } from '@/domain/folder-tree'
import type { WholeRecord } from '@/domain/wire'
import { newRecord } from '@/mobile/db/revisions'
import { saveSessions } from '@/mobile/db/sessions'

import { addTask } from '../open-api'
import { routine, step } from '../routines'
import { markOf, type Actor, type World } from './world'

/** `roll` gives the history's next random number below `bound`. */
export type Turn = { world: World; actor: Actor; roll: (bound: number) => number }

export type Action = (turn: Turn) => Promise<unknown>

/** Ids are random, so the choice goes by times and marks, which a seed repeats. */
const pick = async <K extends WholeRecord['kind']>({ actor, roll }: Turn, ...kinds: K[]) => {
  const label = (whole: WholeRecord) => whole.record.updatedAt + markOf(whole)
  const candidates = (await actor.phone.records())
    .filter((whole): whole is Extract<WholeRecord, { kind: K }> => kinds.includes(whole.kind as K))
    .sort((a, b) => label(a).localeCompare(label(b)))
  // Half of all choices fall on the first, so that phones often meet on one record.
  return candidates[roll(2) * roll(candidates.length)]
}

const pickFolderId = async (turn: Turn) =>
  turn.roll(3) === 0 ? null : ((await pick(turn, 'folder'))?.record.id ?? null)

const markedRoutine = async ({ world, actor, roll }: Turn) =>
  routine('Task', { steps: [step(await world.newMark(actor, true), 5), step('Out', 5)].slice(0, 1 + roll(2)) })

const unlessMisplaced = (error: unknown) => {
  if (![TOO_DEEP, 'A folder cannot go inside itself'].includes((error as Error).message)) throw error
}

export const openEditor: Action = async turn => {
  turn.actor.editing ??= (await pick(turn, 'task'))?.record ?? null
}

export const saveEditor: Action = async turn => {
  const { editing: record, phone } = turn.actor
  if (!record) return
  turn.actor.editing = null
  turn.world.release({ kind: 'task', record })
  await phone.api.tasks.save.mutate({
    id: record.id,
    baseRev: record.rev,
    folderId: record.folderId,
    routine: await markedRoutine(turn),
  })
}

/** What a user can do to the library. */
export const EDITS = {
  newTask: async turn => addTask(turn.actor.phone.api, await markedRoutine(turn), await pickFolderId(turn)),

  editTask: async turn => {
    await openEditor(turn)
    await saveEditor(turn)
  },

  newFolder: async turn =>
    turn.actor.phone.api.folders.create
      .mutate({ parentId: await pickFolderId(turn), name: await turn.world.newMark(turn.actor, false) })
      .catch(unlessMisplaced),

  renameFolder: async turn => {
    const id = await pickFolderId(turn)
    const name = await turn.world.newMark(turn.actor, false)
    if (id) await turn.actor.phone.api.items.rename.mutate({ kind: 'folder', id, name })
  },

  saveSession: async turn => {
    const existing = turn.roll(3) === 0 ? undefined : await pick(turn, 'session')
    if (existing) turn.world.release(existing)
    const task = await pick(turn, 'task')
    const session = {
      ...(existing?.record ?? newRecord()),
      name: await turn.world.newMark(turn.actor, true),
      gapSec: turn.roll(60),
      items: task ? [...(existing?.record.items.slice(-2) ?? []), { id: uuid(), taskId: task.record.id }] : [],
    }
    await turn.actor.phone.context.library().write(db => saveSessions(db, [session]))
  },

  move: async turn => {
    const moving = await pick(turn, 'folder', 'task')
    if (!moving) return
    await turn.actor.phone.api.items.move
      .mutate({ items: [{ kind: moving.kind, id: moving.record.id }], folderId: await pickFolderId(turn) })
      .catch(unlessMisplaced)
  },

  delete: async turn => {
    const { phone } = turn.actor
    const doomed = await pick(turn, 'folder', 'task', 'session')
    if (!doomed) return
    const before = await phone.records()
    await phone.api.deletions.delete.mutate([{ kind: doomed.kind, id: doomed.record.id }])
    const left = new Set((await phone.records()).map(({ record }) => record.id))
    before.filter(({ record }) => !left.has(record.id)).forEach(turn.world.release)
  },

  undoDelete: async ({ actor: { phone } }) => {
    const [latest] = await phone.api.deletions.list.query()
    if (latest) await phone.api.deletions.restore.mutate(latest.deletedAt)
  },
} satisfies Record<string, Action>
