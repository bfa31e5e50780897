import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import type { Settings } from '@/domain/settings'
import { SchemeScope } from '@/mobile/theme/scheme'

export const AppTheme = ({ choice, children }: { choice: Settings['theme']; children: ReactNode }) => {
  const system = useColorScheme() === 'light' ? 'light' : 'dark'
  const scheme = choice === 'system' ? system : choice
  return (
    <SchemeScope value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeScope>
  )
}
