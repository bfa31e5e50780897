import { zodResolver } from '@hookform/resolvers/zod'
import { createFormControl, type UseFormReturn } from 'react-hook-form'

import { MAX_STEPS } from '@/domain/limits'
import { withMoved } from '@/domain/order'
import type { Routine } from '@/domain/task'
import { fingerprint, stepId, taskForm, taskFormSchema, type StepForm, type TaskForm } from '@/domain/task-form'

import { createInputs } from './inputs'

type Form = Pick<UseFormReturn<TaskForm, unknown, Routine>, 'getValues' | 'setValue'>

const createStepEdits = ({ getValues, setValue }: Form) => {
  let serial = getValues('order').length

  const setOrder = (order: string[]) => {
    if (order.length > 1 && getValues('kind') === 'single') setValue('kind', 'multi')
    setValue('order', order)
  }

  const register = (step: StepForm) => {
    const id = stepId(serial++)
    setValue(`steps.${id}`, step)
    return id
  }

  /** Lists steps at `index`. False where the task has no room for them. */
  const place = (index: number, ids: string[]) => {
    const order = getValues('order')
    if (order.length + ids.length > MAX_STEPS) return false
    setOrder([...order.slice(0, index), ...ids, ...order.slice(index)])
    return true
  }

  return {
    register,
    place,
    setOrder,
    move: (from: number, to: number) => setOrder(withMoved(getValues('order'), from, to)),
    remove: (id: string) => setOrder(getValues('order').filter(other => other !== id)),
  }
}

/** One visit to the editor. It lives outside React, so each part of the screen draws only for what it watches. */
export const createEditor = (opened: Routine) => {
  const defaultValues = taskForm(opened)
  const { formControl, ...form } = createFormControl<TaskForm, unknown, Routine>({
    defaultValues,
    resolver: zodResolver(taskFormSchema),
    mode: 'onChange',
    shouldFocusError: false,
  })
  const asOpened = fingerprint(defaultValues)
  return {
    form,
    formControl,
    defaultValues,
    inputs: createInputs(),
    steps: createStepEdits(form),
    isChanged: (values: TaskForm) => fingerprint(values) !== asOpened,
  }
}

export type Editor = ReturnType<typeof createEditor>
