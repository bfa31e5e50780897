import type { Page } from '@playwright/test'

import { button, dialog, expect, field, row, shown, tab } from './app'

export const nameNewSession = async (page: Page, name: string) => {
  await button(page, 'New session').click()
  await field(page, 'Session name').fill(name)
  await button(dialog(page), 'Create').click()
}

/** From any tab, with tasks at the Library's root and none twice in a row. Ends in the session's editor. */
export const createSession = async (page: Page, name: string, titles: string[]) => {
  await tab(page, 'Sessions').click()
  await nameNewSession(page, name)
  await button(page, 'Add tasks').click()
  for (const title of titles) await row(page, title).click()
  await expect(shown(page, new RegExp(`^${titles.length} tasks?$`))).toBeVisible()
  await button(page, 'Done').click()
}
