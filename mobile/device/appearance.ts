import { Appearance } from 'react-native'

import type { Settings } from '@/domain/settings'

/** Themes what the system draws: keyboards, text menus and scroll bars. */
export const setAppearance = (choice: Settings['theme']) =>
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice)
