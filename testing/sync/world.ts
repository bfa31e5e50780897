import { and, eq, isNull } from 'drizzle-orm'

import type { Task } from '@/domain/task'
import { nameOf, type WholeRecord } from '@/domain/wire'
import { records, users } from '@/server/tables'

import { byRecordId, openPhone, type Phone } from './phone'
import { freshEmail, PASSWORD, type StandIn } from './stand-in'

/** A phone, and the task that its editor has open. */
export type Actor = { phone: Phone; editing: Task | null }

/** Every edit writes a mark of its own, such as "m12", so that it can be looked for afterwards. */
export const markOf = (whole: WholeRecord) =>
  /^m\d+/.exec(whole.kind === 'task' ? (whole.record.steps[0]?.word ?? '') : nameOf(whole))?.[0] ?? ''

/** Three phones, two premium accounts, and a ledger of what their users wrote. */
export const openWorld = async (server: StandIn) => {
  const emails = [freshEmail(), freshEmail()] as const
  for (const email of emails) {
    const body = JSON.stringify({ email, password: PASSWORD })
    await server.fetch('http://stand-in.test/auth/register', { method: 'POST', body })
    await server.operate('grant', email)
  }
  const actors: Actor[] = []
  while (actors.length < 3) actors.push({ phone: await openPhone(server), editing: null })

  /** `owner` is the phone itself until an account adopts its library. */
  const marks = new Map<string, { owner: string | Actor; isOwed: boolean }>()

  return {
    server,
    emails,
    actors,
    marks,

    /** An edit to a task or session is owed to its account. A folder's name may lose to a newer one. */
    newMark: async (actor: Actor, isOwed: boolean) => {
      const mark = `m${marks.size}`
      marks.set(mark, { owner: (await actor.phone.state()).libraryOwner ?? actor, isOwed })
      return mark
    },

    /** The user saw this version, and chose to replace or delete it. */
    release: (whole: WholeRecord) => {
      const mark = marks.get(markOf(whole))
      if (mark) mark.isOwed = false
    },

    recordsOnServer: async (email: string) => {
      const rows = await server.backend.sql
        .select({ whole: records.whole })
        .from(records)
        .innerJoin(users, eq(users.id, records.userId))
        .where(and(eq(users.email, email), isNull(records.deletedAt)))
      return rows.map(row => row.whole).sort(byRecordId)
    },

    signIn: async (actor: Actor, email: string) => {
      const { phone } = actor
      if ((await phone.state()).email === email) return
      actor.editing = null
      phone.line.isCut = false
      await phone.api.account.logOut.mutate()
      await phone.api.account.logIn.mutate({ email, password: PASSWORD })
      for (const mark of marks.values()) if (mark.owner === actor) mark.owner = email
      await phone.sync()
    },
  }
}

export type World = Awaited<ReturnType<typeof openWorld>>
