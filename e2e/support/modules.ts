import type { Page } from '@playwright/test'

import { button, expect, row, shown } from './app'

/** From the Library's root, and back to it. */
export const importModules = async (page: Page, names: string[]) => {
  await button(page, 'Import modules').click()
  for (const name of names) await row(page, name, 'checkbox').click()
  await button(page, 'Import').click()
  await expect(button(page, 'Import')).toBeHidden()
  await expect(shown(page, /^Imported /)).toBeVisible()
}
