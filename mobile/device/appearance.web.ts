import type { Settings } from '@/domain/settings'

/** public/index.html styles the page by this attribute, and sets it from storage before the bundle loads. */
export const setAppearance = (choice: Settings['theme']) => {
  document.documentElement.dataset.theme = choice
  try {
    localStorage.setItem('theme', choice)
  } catch {
    // Full or blocked storage costs only the first frame's colour.
  }
}
