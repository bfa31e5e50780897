import { wholeNumberField } from '../fields'
import { RANGES } from '../limits'
import { cycleCount, passSec, taskTotalSec, type Timing } from './totals'

export const FIT_MINUTES = { min: 1, max: 24 * 60 }

export const fitMinutesField = wholeNumberField(FIT_MINUTES)

/** The whole number of task repeats that ends nearest to `targetSec`, the shorter of two as near, and its real total. */
export const fitRepeats = (task: Timing, targetSec: number) => {
  const cycles = cycleCount(task)
  const exact = (targetSec - task.restSec * (cycles - 1)) / (cycles * passSec(task.steps))
  const repeats = Math.min(RANGES.repeats.max, Math.max(RANGES.repeats.min, Math.ceil(exact - 0.5)))
  return { repeats, totalSec: taskTotalSec({ ...task, repeats }) }
}
