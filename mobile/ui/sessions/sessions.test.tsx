import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { addTask } from '@/testing/open-api'
import { launchApp, press, typeInto } from '@/testing/phone/launch'
import { routine } from '@/testing/routines'

test('a new session cannot play until it has a task, and stores its gap without a Save', async () => {
  const api = await launchApp(async api => [await addTask(api, routine('Om')), await addTask(api, routine('Hum'))])
  await press('Sessions', 'tab')
  await screen.findByText('Chain tasks into a session')
  await press('New session')
  await typeInto('Session name', 'Morning')
  await press('Create')
  await screen.findByRole('button', { name: 'Play', disabled: true })
  await press('Add tasks')
  await press(/^Om,/)
  await press(/^Hum,/)
  await press('Done')
  await typeInto('Gap between tasks', '7')
  await screen.findByText('0:27')
  expect(await api.sessions.list.query()).toMatchObject([{ name: 'Morning', taskCount: 2, gapSec: 7 }])
})

test('a session filled by a deleted task offers to free its places', async () => {
  await launchApp(async api => {
    const id = await addTask(api, routine('Om'))
    await api.sessions.create.mutate({ name: 'Mala', taskIds: Array<string>(200).fill(id) })
    await api.deletions.delete.mutate([{ kind: 'task', id }])
  })
  await press('Sessions', 'tab')
  await press(/^Mala,/)
  await screen.findByRole('button', { name: 'Add tasks', disabled: true })
  await press('Free kept places')
  await press('Free')
  expect(await screen.findByRole('button', { name: 'Add tasks', disabled: false })).toBeTruthy()
})
