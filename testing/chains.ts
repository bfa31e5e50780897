import fc from 'fast-check'

import type { Chain } from '@/domain/playback/chain'
import { cueOptionsSchema, type CueOptions, type Routine } from '@/domain/task'

import { routine, step } from './routines'

export const chainOf = (tasks: Routine | Routine[], gapSec = 0): Chain => ({
  title: 'Chain',
  gapSec,
  tasks: [tasks].flat(),
})

export const withCues = (cues: Partial<CueOptions>) => ({ cues: cueOptionsSchema.parse(cues) })

/** The task of acceptance checks 3 to 5. */
export const BREATH = routine('4-7-8', {
  steps: [step('In', 4), step('Hold', 7), step('Out', 8)],
  loopMode: 'count',
  loopCount: 2,
  restSec: 10,
})

/** 100 steps, with every count at its maximum. */
export const LARGEST_TASK = routine('Largest', {
  steps: Array.from({ length: 100 }, (_, index) => step(`Step ${index + 1}`, 7200, 999)),
  repeats: 999,
  loopMode: 'count',
  loopCount: 99,
  restSec: 600,
})

const upTo = (max: number) => fc.integer({ min: 1, max })

/** Small enough to expand. Each step's word says where in the chain it stands. */
export const anyChain = ({ endless }: { endless: boolean }): fc.Arbitrary<Chain> => {
  const waitForTap = fc.integer({ min: 0, max: 5 }).map(roll => endless && roll === 0)
  const task = fc.record({
    steps: fc.array(fc.record({ durationSec: upTo(6), repeats: upTo(3), waitForTap }), { minLength: 1, maxLength: 3 }),
    repeats: upTo(3),
    loopMode: fc.constantFrom<Routine['loopMode'][]>('off', 'count', endless ? 'infinite' : 'count'),
    loopCount: upTo(3),
    restSec: fc.nat(3),
    chimeOnStep: fc.boolean(),
  })
  return fc.tuple(fc.array(task, { minLength: 1, maxLength: 3 }), fc.nat(3)).map(([tasks, gapSec]) =>
    chainOf(
      tasks.map((parts, taskIndex) =>
        routine(`Task ${taskIndex}`, {
          ...parts,
          steps: parts.steps.map((timing, stepIndex) => ({ ...timing, word: `${taskIndex}-${stepIndex}` })),
        })
      ),
      gapSec
    )
  )
}
