import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useLayoutEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import type { Settings } from '@/domain/settings'
import { setAppearance } from '@/mobile/device/appearance'
import { SchemeScope } from '@/mobile/theme/scheme'
import { PALETTES } from '@/mobile/theme/tokens'

export const AppTheme = ({ choice, children }: { choice: Settings['theme']; children: ReactNode }) => {
  const system = useColorScheme() === 'light' ? 'light' : 'dark'
  const scheme = choice === 'system' ? system : choice
  useLayoutEffect(() => setAppearance(choice), [choice])
  useLayoutEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme])
  return (
    <SchemeScope value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeScope>
  )
}
