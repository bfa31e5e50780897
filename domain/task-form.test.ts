import fc from 'fast-check'
import { expect, test } from 'vitest'

import { routine, step } from '@/testing/routines'

import { RANGES } from './limits'
import { stepsToAdd } from './merge-typed'
import { fingerprint, readOutline, stepForm, taskForm, taskFormSchema, type StepForm, type TaskForm } from './task-form'

const formWith = (stepChanges: Partial<StepForm>, changes: Partial<TaskForm> = {}): TaskForm => ({
  ...taskForm(routine('Om')),
  steps: { step0: { ...stepForm(step('Om', 10)), ...stepChanges } },
  ...changes,
})

const problems = (form: TaskForm) =>
  Object.fromEntries(taskFormSchema.safeParse(form).error?.issues.map(it => [it.path.join('.'), it.message]) ?? [])

test('any routine comes back from its form unchanged', () => {
  const steps = fc.record({
    word: fc.constantFrom('', 'In', 'ॐ', '<b>x</b>', '1. Warm up'),
    durationSec: fc.integer(RANGES.durationSec),
    repeats: fc.integer(RANGES.repeats),
    waitForTap: fc.boolean(),
  })
  const changes = fc.record({
    steps: fc.array(steps, { minLength: 1, maxLength: 100, size: 'medium' }),
    repeats: fc.integer(RANGES.repeats),
    loopMode: fc.constantFrom('off', 'count', 'infinite'),
    loopCount: fc.integer(RANGES.loopCount),
    restSec: fc.integer(RANGES.restSec),
  })
  fc.assert(
    fc.property(changes, changed => {
      expect(taskFormSchema.parse(taskForm(routine('Any', changed)))).toEqual(routine('Any', changed))
    })
  )
})

test.each([
  ['', '90', 90],
  ['25', '', 1500],
  ['1', '90', 150],
  [' 2 ', '05', 125],
  ['٢', '३०', 150],
  ['120', '0', 7200],
])('%j minutes and %j seconds last %i seconds', (minutes, seconds, durationSec) => {
  expect(taskFormSchema.parse(formWith({ minutes, seconds })).steps[0]?.durationSec).toBe(durationSec)
})

test.each([
  ['', '', 'Enter a duration from 0:01 to 2:00:00'],
  ['120', '1', 'Enter a duration from 0:01 to 2:00:00'],
  ['1.5', '0', 'Enter whole minutes and seconds'],
  ['1', '-5', 'Enter whole minutes and seconds'],
])('%j minutes and %j seconds are refused', (minutes, seconds, message) => {
  expect(problems(formWith({ minutes, seconds }))).toEqual({ 'steps.step0.durationSec': message })
})

test('every problem is reported at once', () => {
  const form = formWith({ word: 'a'.repeat(201), seconds: 'x', repeats: '' }, { title: ' ', loopCount: '0' })
  expect(Object.keys(problems(form))).toEqual([
    'title',
    'loopCount',
    'steps.step0.word',
    'steps.step0.durationSec',
    'steps.step0.repeats',
  ])
})

test('only listed steps count, in their listed order', () => {
  const opened = taskForm(routine('Om', { steps: [step('A', 1), step('B', 2)] }))
  const withDeleted = { ...opened, steps: { ...opened.steps, step2: stepForm(step('Wrong', 0)) } }
  expect(fingerprint(withDeleted)).toBe(fingerprint(opened))
  expect(taskFormSchema.parse({ ...withDeleted, order: ['step1', 'step0'] }).steps).toEqual([
    step('B', 2),
    step('A', 1),
  ])
})

test('the outline needs good numbers but no title', () => {
  expect(readOutline(formWith({}, { title: '' }))?.steps).toEqual([step('Om', 10)])
  expect(readOutline(formWith({ repeats: '0' }))).toBeUndefined()
})

test('typed steps that are added keep their count to themselves, within the limit', () => {
  const pair = [step('In', 4), step('Out', 6)]
  expect(stepsToAdd({ steps: pair, repeats: 2 }, 96)).toEqual([...pair, ...pair])
  expect(stepsToAdd({ steps: pair, repeats: 2 }, 97)).toBeNull()
  expect(stepsToAdd({ steps: [step('Om', 5, 3)], repeats: 108 }, 99)).toEqual([step('Om', 5, 324)])
  expect(stepsToAdd({ steps: [step('Om', 5, 999)], repeats: 2 }, 1)).toEqual([step('Om', 5, 999), step('Om', 5, 999)])
})
