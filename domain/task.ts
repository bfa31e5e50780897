import { z } from 'zod'

import { idField, recordFields, requiredTextField, textField, wholeNumberField } from './fields'
import { MAX_LENGTH, MAX_STEPS, RANGES } from './limits'

export const stepSchema = z.object({
  /** Empty for a silent step. */
  word: textField(MAX_LENGTH.word),
  durationSec: wholeNumberField(RANGES.durationSec),
  repeats: wholeNumberField(RANGES.repeats),
  waitForTap: z.boolean().default(false),
})

const cueOption = z.boolean().default(false)

export const cueOptionsSchema = z.object({
  countRepeats: cueOption,
  announceLastRound: cueOption,
  markHalfway: cueOption,
  tickLastSeconds: cueOption,
  sayNext: cueOption,
  quietEnding: cueOption,
})

export const routineFields = {
  title: requiredTextField(MAX_LENGTH.title, 'Give the task a title'),
  kind: z.enum(['single', 'multi']),
  repeats: wholeNumberField(RANGES.repeats),
  loopMode: z.enum(['off', 'count', 'infinite']),
  loopCount: wholeNumberField(RANGES.loopCount),
  restSec: wholeNumberField(RANGES.restSec),
  chimeOnStep: z.boolean(),
  notes: textField(MAX_LENGTH.notes).default(''),
  cues: cueOptionsSchema.prefault({}),
}

const stepList = <T extends z.ZodType>(step: T) =>
  z.array(step).min(1, 'Add at least one step').max(MAX_STEPS, `A task holds at most ${MAX_STEPS} steps`)

const singleHasOneStep = z.refine<{ kind: string; steps: unknown[] }>(
  ({ kind, steps }) => kind === 'multi' || steps.length === 1,
  { path: ['steps'], error: 'A single-step task has exactly one step' }
)

/** What a task says and how it plays, wherever it lives: in the editor, a module, the library or the Player. */
export const routineSchema = z.object({ ...routineFields, steps: stepList(stepSchema) }).check(singleHasOneStep)

export const taskPlaceFields = {
  folderId: idField.nullable(),
  sortIndex: z.int().default(0),
  sourceModule: textField(MAX_LENGTH.name).nullable(),
}

/** A routine as the library stores it. */
export const taskSchema = z
  .object({
    ...recordFields,
    ...taskPlaceFields,
    ...routineFields,
    steps: stepList(stepSchema.extend({ id: idField })),
  })
  .check(singleHasOneStep)

export type Step = z.infer<typeof stepSchema>
export type CueOptions = z.infer<typeof cueOptionsSchema>
export type Routine = z.infer<typeof routineSchema>
export type Task = z.infer<typeof taskSchema>

export const NEW_ROUTINE: Routine = {
  title: '',
  kind: 'multi',
  repeats: 1,
  loopMode: 'off',
  loopCount: 2,
  restSec: 0,
  chimeOnStep: true,
  notes: '',
  cues: cueOptionsSchema.parse({}),
  steps: [{ word: '', durationSec: 10, repeats: 1, waitForTap: false }],
}
