import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { addTask } from '@/testing/open-api'
import { launchApp, press } from '@/testing/phone/launch'
import { routine, step } from '@/testing/routines'

test('Task Detail shows the steps, the loop, the notes and the total', async () => {
  const steps = [step('In', 4), step('', 7), step('Out', 4, 2)]
  const task = routine('4-7-8', { steps, loopMode: 'count', loopCount: 2, restSec: 10, notes: 'Sit down first.' })
  await launchApp(api => addTask(api, task))
  await press(/^4-7-8/)
  expect((await screen.findByTestId('task-total')).props.children).toBe('0:48')
  for (const text of ['Multi-step', 'In', 'Silence', 'Out', '×2', '2 cycles', '0:10', 'Sit down first.']) {
    expect(screen.getByText(text)).toBeTruthy()
  }
  for (const name of ['Play', 'Edit', 'Add to session']) expect(screen.getByRole('button', { name })).toBeTruthy()
})
