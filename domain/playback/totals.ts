import type { Routine, Step } from '../task'

type TimedStep = Pick<Step, 'durationSec' | 'repeats'>
type Loop = Pick<Routine, 'loopMode' | 'loopCount'>

/** The part of a routine that decides how long it lasts. */
export type Timing = Loop & Pick<Routine, 'repeats' | 'restSec'> & { steps: TimedStep[] }

export const cycleCount = ({ loopMode, loopCount }: Loop) =>
  ({ off: 1, count: loopCount, infinite: Infinity })[loopMode]

/** One pass through the steps. */
export const passSec = (steps: TimedStep[]) => steps.reduce((sum, step) => sum + step.durationSec * step.repeats, 0)

/** Infinity for an infinite loop. */
export const taskTotalSec = (task: Timing) =>
  (passSec(task.steps) * task.repeats + task.restSec) * cycleCount(task) - task.restSec

export const gapsSec = (taskCount: number, gapSec: number) => gapSec * Math.max(0, taskCount - 1)

export const chainTotalSec = (taskTotals: number[], gapSec: number) =>
  taskTotals.reduce((sum, total) => sum + total, 0) + gapsSec(taskTotals.length, gapSec)
