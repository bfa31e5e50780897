import fc from 'fast-check'
import { expect, test } from 'vitest'

import { routine, step } from '@/testing/routines'

import { RANGES } from '../limits'
import { FIT_MINUTES, fitRepeats } from './fit'
import { taskTotalSec } from './totals'

test('the fit is the lowest count that comes nearest, of all 999', () => {
  const tasks = fc.record({
    steps: fc.integer({ min: 1, max: 400 }).map(sec => [step('Om', sec)]),
    loopMode: fc.constantFrom('off', 'count'),
    loopCount: fc.integer({ min: 1, max: 5 }),
    restSec: fc.integer(RANGES.restSec),
  })
  fc.assert(
    fc.property(tasks, fc.integer(FIT_MINUTES), (changes, minutes) => {
      const task = routine('Any', changes)
      const totals = Array.from({ length: 999 }, (_, index) => taskTotalSec({ ...task, repeats: index + 1 }))
      const misses = totals.map(total => Math.abs(total - minutes * 60))
      const best = misses.indexOf(Math.min(...misses))
      expect(fitRepeats(task, minutes * 60)).toEqual({ repeats: best + 1, totalSec: totals[best] })
    })
  )
})
