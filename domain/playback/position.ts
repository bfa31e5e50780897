import { z } from 'zod'

import type { Routine, Step } from '../task'
import type { Chain } from './chain'
import { chainTotalSec, cycleCount, passSec, taskTotalSec } from './totals'

const COUNTDOWN_SEC = 3

const index = z.int().nonnegative()

/**
 * One repeat of one step, as five counters from zero, or with `leadIn` the countdown, rest or gap before it.
 * A chain is never expanded: one legal task has 9.88 billion of these.
 */
export const positionSchema = z.object({
  task: index,
  cycle: index,
  repeat: index,
  step: index,
  stepRepeat: index,
  leadIn: z.boolean(),
})

export type Position = z.infer<typeof positionSchema>

export type Segment = {
  kind: 'countdown' | 'step' | 'rest' | 'gap'
  durationSec: number
  /** Waits for a tap once its time is up. */
  holds: boolean
  /** In a countdown, rest or gap, the ones that it leads to. */
  task: Routine
  step: Step
}

export const START: Position = { task: 0, cycle: 0, repeat: 0, step: 0, stepRepeat: 0, leadIn: true }

const taskAt = (chain: Chain, task: number) => chain.tasks[task] as Routine
const stepAt = (task: Routine, step: number) => task.steps[step] as Step

export const segmentAt = (chain: Chain, position: Position): Segment => {
  const task = taskAt(chain, position.task)
  const step = stepAt(task, position.step)
  if (!position.leadIn) return { kind: 'step', durationSec: step.durationSec, holds: step.waitForTap, task, step }
  if (position.cycle > 0) return { kind: 'rest', durationSec: task.restSec, holds: false, task, step }
  if (position.task > 0) return { kind: 'gap', durationSec: chain.gapSec, holds: false, task, step }
  return { kind: 'countdown', durationSec: COUNTDOWN_SEC, holds: false, task, step }
}

/** Null past the last task. */
export const startOfTask = (chain: Chain, task: number): Position | null =>
  task < chain.tasks.length ? { ...START, task, leadIn: chain.gapSec > 0 } : null

/** Null after the last step. */
export const positionAfter = (chain: Chain, position: Position): Position | null => {
  if (position.leadIn) return { ...position, leadIn: false }
  const { cycle, repeat, step, stepRepeat } = position
  const task = taskAt(chain, position.task)
  if (stepRepeat + 1 < stepAt(task, step).repeats) return { ...position, stepRepeat: stepRepeat + 1 }
  if (step + 1 < task.steps.length) return { ...position, step: step + 1, stepRepeat: 0 }
  if (repeat + 1 < task.repeats) return { ...position, repeat: repeat + 1, step: 0, stepRepeat: 0 }
  if (cycle + 1 < cycleCount(task)) return { ...START, task: position.task, cycle: cycle + 1, leadIn: task.restSec > 0 }
  return startOfTask(chain, position.task + 1)
}

const endOfStep = (chain: Chain, position: Position, step: number): Position => ({
  ...position,
  step,
  stepRepeat: stepAt(taskAt(chain, position.task), step).repeats - 1,
  leadIn: false,
})

const endOfRepeat = (chain: Chain, position: Position, repeat: number) =>
  endOfStep(chain, { ...position, repeat }, taskAt(chain, position.task).steps.length - 1)

const endOfCycle = (chain: Chain, task: number, cycle: number) =>
  endOfRepeat(chain, { ...START, task, cycle }, taskAt(chain, task).repeats - 1)

/** Null at the first step, since the countdown comes only once. No earlier task may be infinite. */
export const positionBefore = (chain: Chain, position: Position): Position | null => {
  const { task, cycle, repeat, step, stepRepeat } = position
  if (stepRepeat > 0) return { ...position, stepRepeat: stepRepeat - 1 }
  if (step > 0) return endOfStep(chain, position, step - 1)
  if (repeat > 0) return endOfRepeat(chain, position, repeat - 1)
  if (task === 0 && cycle === 0) return null
  const leadIn = { ...position, leadIn: true }
  if (!position.leadIn && segmentAt(chain, leadIn).durationSec > 0) return leadIn
  return cycle > 0
    ? endOfCycle(chain, task, cycle - 1)
    : endOfCycle(chain, task - 1, cycleCount(taskAt(chain, task - 1)) - 1)
}

export const chainSec = (chain: Chain) => chainTotalSec(chain.tasks.map(taskTotalSec), chain.gapSec)

/** How much of the chain's total lies before `position`. Negative in the countdown, which is outside the total. */
export const secondsBefore = (chain: Chain, position: Position) => {
  const { kind, durationSec, task, step } = segmentAt(chain, position)
  const pass = passSec(task.steps)
  return (
    chain.tasks.slice(0, position.task).reduce((sum, earlier) => sum + taskTotalSec(earlier) + chain.gapSec, 0) +
    position.cycle * (pass * task.repeats + task.restSec) +
    position.repeat * pass +
    passSec(task.steps.slice(0, position.step)) +
    position.stepRepeat * step.durationSec -
    (kind === 'step' ? 0 : durationSec)
  )
}
