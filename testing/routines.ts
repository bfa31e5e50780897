import { NEW_ROUTINE, type Routine, type Step } from '@/domain/task'

export const step = (word: string, durationSec: number, repeats = 1): Step => ({
  word,
  durationSec,
  repeats,
  waitForTap: false,
})

export const routine = (title: string, changes: Partial<Routine> = {}): Routine => ({
  ...NEW_ROUTINE,
  title,
  steps: [step('Om', 10)],
  ...changes,
})
