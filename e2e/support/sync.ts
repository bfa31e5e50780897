import { randomUUID } from 'node:crypto'
import type { Browser, BrowserContext, Page } from '@playwright/test'

import { button, expect, field, openApp, radio, row, shown, tab } from './app'
import { PHONE } from './chromium'

/** The real backend, which playwright.config.ts starts. */
export const API_URL = process.env.E2E_API_URL
export const PASSWORD = 'correct horse battery'
export const newEmail = () => `${randomUUID()}@example.com`

export const pointAtBackend = (context: BrowserContext) =>
  context.addInitScript(`globalThis.ROUTINES_API_URL = ${JSON.stringify(API_URL)}`)

/** A profile of its own, with its own storage. */
export const openSecondDevice = async (browser: Browser, baseURL: string | undefined) => {
  const context = await browser.newContext({ ...PHONE, baseURL })
  await pointAtBackend(context)
  const page = await context.newPage()
  await openApp(page)
  return page
}

export const enterCredentials = async (page: Page, email: string, submit: 'Sign in' | 'Create account') => {
  await field(page, 'Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await button(page, submit).click()
}

/** Opens the app and leaves it on Settings, synced to a new premium account. Returns the account's address. */
export const subscribe = async (page: Page) => {
  const email = newEmail()
  await openApp(page)
  await tab(page, 'Settings').click()
  await button(page, 'Upgrade').click()
  await button(page, 'Subscribe').click()
  await radio(page, 'Register').click()
  await enterCredentials(page, email, 'Create account')
  await expect(shown(page, 'Up to date')).toBeVisible()
  return email
}

export const signIn = async (page: Page, email: string) => {
  await tab(page, 'Settings').click()
  await button(page, 'Sign in').click()
  await enterCredentials(page, email, 'Sign in')
  await expect(shown(page, 'Up to date')).toBeVisible()
}

export const syncNow = async (page: Page) => {
  await tab(page, 'Settings').click()
  const pull = page.waitForResponse(response => response.url().includes('/sync?since='))
  await button(page, 'Sync now').click()
  await pull
  await expect(shown(page, 'Up to date')).toBeVisible()
}

export const addFolder = async (page: Page, name: string) => {
  await tab(page, 'Library').click()
  await button(page, 'New folder').click()
  await field(page, 'Folder name').fill(name)
  await button(page, 'Create').click()
  await expect(row(page, name)).toBeVisible()
}
