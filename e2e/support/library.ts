import type { Page } from '@playwright/test'

import { button, dialog, expect, field, row } from './app'

export const createFolder = async (page: Page, name: string) => {
  await button(page, 'New folder').click()
  await field(page, 'Folder name').fill(name)
  await button(page, 'Create').click()
  await expect(dialog(page)).toBeHidden()
}

export const enterFolder = async (page: Page, name: string) => {
  await row(page, name).click()
  await expect(button(page, `Go to ${name}`)).toBeVisible()
}

export const chooseForRow = async (page: Page, title: string, action: string) => {
  await button(page, `More for ${title}`).click()
  await button(dialog(page), action).click()
}

/** Leaves `total` of them: the original, and "Title (2)" onwards. */
export const multiply = async (page: Page, title: string, total: number) => {
  for (let number = 2; number <= total; number++) {
    await chooseForRow(page, title, 'Duplicate')
    await row(page, `${title} (${number})`).waitFor()
  }
}
