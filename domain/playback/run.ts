import { match } from 'ts-pattern'
import { z } from 'zod'

import { routineFields, stepSchema, type Routine } from '../task'
import type { Chain } from './chain'
import { positionAfter, positionBefore, positionSchema, segmentAt, START, startOfTask, type Position } from './position'

/** Previous goes back within this time, and restarts after it. */
const GO_BACK_MS = 2000

export const progressSchema = z.object({
  position: positionSchema,
  /** In the current segment. Passes its duration while a step waits for a tap. */
  elapsedMs: z.int().nonnegative(),
  /** Real time, without the countdown and pauses. */
  playedMs: z.int().nonnegative(),
  /** Infinite tasks, by index, that the listener has given a last cycle. The run's chain has them as counted loops. */
  closedLoops: z.array(z.int()),
})

/** A closed loop may count more cycles than the editor allows. */
export const playedChainSchema = z.object({
  title: z.string(),
  gapSec: z.int(),
  tasks: z.array(z.object({ ...routineFields, loopCount: z.int(), steps: z.array(stepSchema) })),
})

export type Progress = z.infer<typeof progressSchema>

export type Run = Progress & {
  chain: Chain
  status: 'playing' | 'paused' | 'stopped' | 'finished'
  /** The latest second of the segment whose cue has been given, or null before the first. */
  cuedSec: number | null
}

export type Command = 'pause' | 'resume' | 'stop' | 'skip' | 'previous' | 'nextTask' | 'finishCycle' | 'keepLooping'

/** `chain` must hold a task. */
export const startRun = (chain: Chain): Run => ({
  chain,
  status: 'playing',
  position: START,
  elapsedMs: 0,
  playedMs: 0,
  closedLoops: [],
  cuedSec: null,
})

export const restoreRun = (chain: Chain, progress: Progress): Run => ({
  ...progress,
  chain,
  status: 'paused',
  cuedSec: null,
})

export const isOver = ({ status }: Pick<Run, 'status'>) => status === 'stopped' || status === 'finished'

/** A step whose time is up, waiting for a tap. */
export const isHolding = (run: Run) => {
  const { holds, durationSec } = segmentAt(run.chain, run.position)
  return holds && run.elapsedMs >= durationSec * 1000
}

const moveTo = (run: Run, position: Position | null): Run =>
  position ? { ...run, position, elapsedMs: 0, cuedSec: null } : { ...run, status: 'finished' }

/** Lets `ms` pass. Time left over at a boundary carries into the next segment, so lateness never adds up. */
export const advance = (from: Run, ms: number) => {
  let run = from
  for (let left = ms; left > 0 && run.status === 'playing';) {
    const { kind, durationSec, holds } = segmentAt(run.chain, run.position)
    const room = holds ? Infinity : durationSec * 1000 - run.elapsedMs
    const spent = Math.min(left, room)
    left -= spent
    run = { ...run, elapsedMs: run.elapsedMs + spent, playedMs: run.playedMs + (kind === 'countdown' ? 0 : spent) }
    if (spent === room) run = moveTo(run, positionAfter(run.chain, run.position))
  }
  return run
}

const withLoop = ({ chain, position }: Run, loop: Partial<Routine>): Chain => ({
  ...chain,
  tasks: chain.tasks.map((task, index) => (index === position.task ? { ...task, ...loop } : task)),
})

const closeLoop = (run: Run): Run =>
  segmentAt(run.chain, run.position).task.loopMode === 'infinite'
    ? {
        ...run,
        chain: withLoop(run, { loopMode: 'count', loopCount: run.position.cycle + 1 }),
        closedLoops: [...run.closedLoops, run.position.task],
      }
    : run

const reopenLoop = (run: Run): Run =>
  run.closedLoops.includes(run.position.task)
    ? {
        ...run,
        chain: withLoop(run, { loopMode: 'infinite' }),
        closedLoops: run.closedLoops.filter(task => task !== run.position.task),
      }
    : run

/** In a gap, the next task is the one that the gap leads to. Null in the last task. */
export const nextTaskPosition = ({ chain, position }: Run) =>
  segmentAt(chain, position).kind === 'gap' ? positionAfter(chain, position) : startOfTask(chain, position.task + 1)

const goToNextTask = (run: Run) => {
  const position = nextTaskPosition(run)
  if (!position) return run
  // The loop that is left behind gets an end, which Previous and the totals need.
  return moveTo(position.task === run.position.task ? run : closeLoop(run), position)
}

/** Any command is safe in any state. A stopped run can only be resumed, and a finished one never changes. */
export const obey = (run: Run, command: Command): Run => {
  if (run.status === 'finished' || (run.status === 'stopped' && command !== 'resume')) return run
  const { chain, position, elapsedMs } = run
  return match<Command, Run>(command)
    .with('pause', () => ({ ...run, status: 'paused' }))
    .with('resume', () => ({ ...run, status: 'playing' }))
    .with('stop', () => ({ ...run, status: 'stopped' }))
    .with('skip', () => moveTo(run, positionAfter(chain, position)))
    .with('previous', () => moveTo(run, (elapsedMs < GO_BACK_MS ? positionBefore(chain, position) : null) ?? position))
    .with('nextTask', () => goToNextTask(run))
    .with('finishCycle', () => closeLoop(run))
    .with('keepLooping', () => reopenLoop(run))
    .exhaustive()
}
