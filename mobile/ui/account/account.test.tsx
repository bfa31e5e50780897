import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { runInThisContext } from 'node:vm'
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals'
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, setItemAsync } from 'expo-secure-store'

import { deviceLink } from '@/mobile/device/link'
import { addTask } from '@/testing/open-api'
import { launchApp, press, typeInto } from '@/testing/phone/launch'
import { routine } from '@/testing/routines'
import { FROM_SOURCE, runBackend } from '@/testing/sync/backend-process'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 2,
  getItemAsync: () => Promise.resolve(null),
  setItemAsync: jest.fn(() => Promise.resolve()),
  deleteItemAsync: jest.fn(() => Promise.resolve()),
}))

const folder = mkdtempSync(join(tmpdir(), 'routines-backend-'))
const backend = runBackend(FROM_SOURCE, { DATA_DIR: folder, SANDBOX_BILLING: '1' })
beforeAll(async () => {
  deviceLink.apiUrl = await backend.url()
  // Expo's fetch needs native code, so Node's own stands in.
  const nodeFetch = runInThisContext('fetch') as typeof fetch
  deviceLink.fetch = (url, { signal, ...init }) => nodeFetch(url, init)
})
afterAll(async () => {
  await backend.stop()
  rmSync(folder, { recursive: true })
})

test('Sync now leads through the Paywall and registration to a synced library, and signing out forgets the tokens', async () => {
  await launchApp(api => addTask(api, routine('Om')))
  await press('Settings', 'tab')
  await press('Sync now')
  await screen.findByText('$2.99 a month')
  await press('Subscribe')

  await typeInto('Email', 'Ann@Example.com ')
  await typeInto('Password', 'short')
  await press('Sign in')
  expect(await screen.findByText('Wrong email address or password.')).toBeTruthy()
  await press('Register', 'radio')
  await press('Create account')
  expect(await screen.findByText('Use at least 8 characters')).toBeTruthy()
  await typeInto('Password', 'long enough')
  await press('Create account')

  expect(await screen.findByText('Up to date')).toBeTruthy()
  expect(screen.getByText('ann@example.com')).toBeTruthy()
  expect(setItemAsync).toHaveBeenLastCalledWith('sign-in', expect.stringContaining('refreshToken'), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })

  await press('Account')
  await press('Sign out')
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy()
  await waitFor(() => expect(deleteItemAsync).toHaveBeenCalled())
})

test('without a network Settings reads offline, and NetInfo probes nothing', async () => {
  await launchApp()
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
  await press('Settings', 'tab')
  await screen.findByText('Off')
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: false } as NetInfoState))
  expect(await screen.findByText('Offline')).toBeTruthy()
})

test('a build without a backend says so', async () => {
  jest.replaceProperty(deviceLink, 'apiUrl', null)
  await launchApp()
  await press('Settings', 'tab')
  expect(await screen.findByText(/has no sync server/)).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Sync now', disabled: true })).toBeTruthy()
})
