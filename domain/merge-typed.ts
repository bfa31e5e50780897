import { MAX_STEPS, RANGES } from './limits'
import type { Step } from './task'

/**
 * Typed steps as they must be added after others. Their count covers them alone, so it cannot become the task's: it
 * is written out. Null where the task has no room for that.
 */
export const stepsToAdd = ({ steps, repeats }: { steps: Step[]; repeats: number }, stepCount: number) => {
  const [lone] = steps
  const folds = lone && steps.length === 1 && lone.repeats * repeats <= RANGES.repeats.max
  if (stepCount + (folds ? 1 : steps.length * repeats) > MAX_STEPS) return null
  return folds ? [{ ...lone, repeats: lone.repeats * repeats }] : Array.from({ length: repeats }, () => steps).flat()
}
