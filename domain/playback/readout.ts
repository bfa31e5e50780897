import { secondOf } from './cues'
import { chainSec, positionAfter, secondsBefore, segmentAt, type Segment } from './position'
import { isHolding, nextTaskPosition, type Run } from './run'
import { cycleCount } from './totals'

/** `at` counts from one. `of` is Infinity in an infinite loop. */
export type Counter = { name: 'task' | 'step' | 'repeat' | 'cycle'; at: number; of: number }

export const outOf = ({ at, of }: Omit<Counter, 'name'>) => `${at} of ${of === Infinity ? '∞' : of}`

/** A silent step goes by its task's title. */
const headingOf = ({ kind, task, step }: Segment) =>
  ({ countdown: 'Get ready', rest: 'Rest', gap: task.title, step: step.word || task.title })[kind]

const nextOf = ({ chain, position }: Run) => {
  const next = positionAfter(chain, position)
  if (!next) return null
  const segment = segmentAt(chain, next)
  if (next.task !== position.task) return segment.task.title
  return segment.kind === 'step' ? segment.step.word || 'Silence' : headingOf(segment)
}

/** Those that would read "1 of 1" are left out. */
const countersOf = ({ chain, position }: Run) => {
  const { kind, task } = segmentAt(chain, position)
  const counters: Counter[] = [
    { name: 'task', at: position.task + 1, of: chain.tasks.length },
    { name: 'step', at: position.step + 1, of: task.steps.length },
    { name: 'repeat', at: position.repeat + 1, of: task.repeats },
    { name: 'cycle', at: position.cycle + 1, of: cycleCount(task) },
  ]
  return counters.filter(({ name, of }) => of > 1 && (kind === 'step' || name === 'task' || name === 'cycle'))
}

const loopOf = ({ position, closedLoops }: Run, { kind, task }: Segment) => {
  if (kind === 'gap') return null
  if (closedLoops.includes(position.task)) return 'closed'
  return task.loopMode === 'infinite' ? 'open' : null
}

/** Where a run stands, in the terms that the Player, the lock screen and the summary use. */
export const readoutOf = (run: Run) => {
  const segment = segmentAt(run.chain, run.position)
  const { kind, durationSec, step } = segment
  const second = secondOf(run)
  const totalSec = chainSec(run.chain)
  const doneSec =
    run.status === 'finished'
      ? totalSec
      : Math.max(0, secondsBefore(run.chain, run.position) + Math.min(second, durationSec))
  return {
    segment,
    heading: headingOf(segment),
    next: nextOf(run),
    counters: countersOf(run),
    stepRepeat: kind === 'step' && step.repeats > 1 ? { at: run.position.stepRepeat + 1, of: step.repeats } : null,
    /** Negative once a step has waited past its time. */
    secondsLeft: durationSec - second,
    holding: isHolding(run),
    loop: loopOf(run, segment),
    hasNextTask: nextTaskPosition(run) !== null,
    doneSec,
    totalSec,
  }
}

export type Readout = ReturnType<typeof readoutOf>

export const countersText = (counters: Counter[]) =>
  counters.map(counter => `${counter.name} ${outOf(counter)}`).join(' · ')
