import assert from 'node:assert/strict'
import { inArray } from 'drizzle-orm'
import fc from 'fast-check'

import { DAY_MS } from '@/domain/limits'
import { users } from '@/server/tables'

import { EDITS, openEditor, saveEditor, type Action, type Turn } from './edits'
import { delayReply, FAULTS, refuse } from './line'
import type { StandIn } from './stand-in'
import { markOf, openWorld, type World } from './world'

const TURNS = 60
const SKEWS_MS = [0, 5000, -5000, 3_600_000, -3_600_000, 40 * DAY_MS, -40 * DAY_MS]
const ROUTES = ['POST /sync', 'POST /sync', 'GET /sync', 'POST /auth/refresh']

const oneOf = <T>({ roll }: Turn, choices: readonly T[]) => choices[roll(choices.length)] as T

// The editor covers the library, so nothing else can be changed on that phone until it closes.
const edit: Action = turn =>
  turn.actor.editing ? saveEditor(turn) : oneOf(turn, [...Object.values(EDITS), EDITS.editTask, EDITS.editTask])(turn)

const restart: Action = async ({ actor }) => {
  actor.editing = null
  actor.phone.line.clearSwitches()
  await actor.phone.restart()
  await actor.phone.sync()
}

/** A sync that ends well leaves the phone with just what the server has. */
const cleanSync: Action = async ({ world, actor: { phone } }) => {
  await phone.sync()
  const { email, status } = await phone.state()
  if (email === null || status !== 'idle') return
  assert.deepEqual(await phone.records(), await world.recordsOnServer(email), 'A synced phone and the server differ')
}

const troubledSync: Action = async turn => {
  const { phone } = turn.actor
  const faults = [FAULTS.fail, FAULTS.loseReply, FAULTS.loseReply, refuse(500, 'internal', 'Down')]
  phone.line.onNext(
    oneOf(turn, ROUTES),
    oneOf(turn, [...faults, delayReply(() => edit(turn)), delayReply(() => edit(turn))])
  )
  await phone.sync()
  phone.line.clearSwitches()
}

/** The app is killed after the server has acted and before it hears so, and may then stay out of reach. */
const killedSync: Action = async turn => {
  const { phone } = turn.actor
  await new Promise((resolve, reject) => {
    phone.line.onNext(oneOf(turn, ROUTES), send => send().then(() => new Promise(() => resolve(null))))
    phone.sync().then(resolve, reject)
  })
  phone.line.isCut = turn.roll(2) === 0
  await restart(turn)
}

/** Two phones edit at about the same time, the second perhaps while it is pulling the first one's edit. */
const race: Action = async turn => {
  const rival = { ...turn, actor: oneOf(turn, turn.world.actors) }
  await cleanSync(rival)
  await cleanSync(turn)
  const isDuringPull = turn.roll(2) === 0
  if (!isDuringPull) await EDITS.editTask(turn)
  await EDITS.editTask(rival)
  await cleanSync(rival)
  if (isDuringPull)
    turn.actor.phone.line.onNext(
      'GET /sync',
      delayReply(() => EDITS.editTask(turn))
    )
  await turn.actor.phone.sync()
  turn.actor.phone.line.clearSwitches()
}

/** One phone deletes something, and the others stay away until its tombstone is purged. */
const absence: Action = async turn => {
  await (turn.actor.editing ? saveEditor : EDITS.delete)(turn)
  await cleanSync(turn)
  turn.world.server.passTime(45 * DAY_MS)
  await turn.world.server.operate('purge')
}

const ACTIONS: [weight: number, Action][] = [
  [30, edit],
  [5, openEditor],
  [24, cleanSync],
  [12, troubledSync],
  [6, race],
  [3, killedSync],
  [2, restart],
  [4, ({ actor: { phone }, roll }) => Promise.resolve((phone.line.isCut = roll(3) === 0))],
  [4, turn => Promise.resolve((turn.actor.phone.device.skewMs = oneOf(turn, SKEWS_MS)))],
  [4, turn => turn.world.signIn(turn.actor, turn.world.emails[turn.roll(3) === 0 ? 1 : 0])],
  [1, ({ actor }) => actor.phone.api.account.logOut.mutate()],
  [2, ({ world }) => Promise.resolve(world.server.passTime(20 * 60_000))],
  [2, absence],
]

const WEIGHTED = ACTIONS.flatMap(([weight, action]) => Array<Action>(weight).fill(action))

const checkAccount = async (world: World, email: string) => {
  // The first round hands in what each phone holds, and the second hands it out.
  for (const actor of [...world.actors, ...world.actors]) {
    actor.phone.line.isCut = false
    await actor.phone.sync()
    await world.signIn(actor, email)
  }
  const onServer = await world.recordsOnServer(email)
  for (const { phone } of world.actors) {
    const { status, waitingCount } = await phone.state()
    assert.deepEqual({ status, waitingCount }, { status: 'idle', waitingCount: 0 })
    assert.deepEqual(await phone.records(), onServer, 'A phone and the server differ')
  }
  const held = new Set(onServer.map(markOf))
  for (const [mark, { owner, isOwed }] of world.marks) {
    if (owner !== email) assert.ok(!held.has(mark), `${mark} crossed to another account`)
    else if (isOwed) assert.ok(held.has(mark), `${mark} was lost`)
  }
}

/** Plays one random history of three phones and two accounts, and throws unless all agree and nothing is lost. */
export const playHistory = async (server: StandIn, seed: number) => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: TURNS * 20 })
  const roll = (bound: number) => (numbers.pop() as number) % Math.max(1, bound)
  const world = await openWorld(server)
  try {
    // The third phone starts signed out, with a library that an account will adopt.
    for (const actor of world.actors.slice(0, 2)) await world.signIn(actor, world.emails[0])
    for (let count = 0; count < TURNS; count++) {
      const turn = { world, roll, actor: world.actors[roll(3)] as Turn['actor'] }
      await oneOf(turn, WEIGHTED)(turn)
      server.passTime(roll(3) * 1000)
    }
    for (const email of world.emails) await checkAccount(world, email)
  } catch (cause) {
    throw new Error(`History ${seed} failed. Replay it with: pnpm simulate 1 ${seed}`, { cause })
  } finally {
    for (const { phone } of world.actors) await phone.close()
    await server.backend.sql.delete(users).where(inArray(users.email, [...world.emails]))
  }
}
