import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { match } from 'ts-pattern'

import { FONT_FILES } from '@/mobile/theme/font-files'

import { ApiProvider, useSettings } from '../api'
import { RootNavigator } from '../navigation/root-navigator'
import { AppTheme } from './app-theme'
import { startUp, type Started } from './start-up'
import { Crashed, OpenElsewhere, WillNotOpen } from './trouble-screens'

type Launch = { is: 'starting' } | { is: 'waiting' } | { is: 'failed'; error: unknown } | ({ is: 'ready' } & Started)

const useLaunch = () => {
  const [launch, setLaunch] = useState<Launch>({ is: 'starting' })
  const [attempt, setAttempt] = useState(0)
  useEffect(() => {
    startUp(() => setLaunch({ is: 'waiting' })).then(
      started => setLaunch({ is: 'ready', ...started }),
      (error: unknown) => setLaunch({ is: 'failed', error })
    )
  }, [attempt])
  const retry = () => {
    setLaunch({ is: 'starting' })
    setAttempt(attempt + 1)
  }
  return { launch, retry }
}

const Screens = () => (
  <AppTheme choice={useSettings().theme}>
    <RootNavigator />
  </AppTheme>
)

export const App = () => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES)
  const { launch, retry } = useLaunch()
  const showing = (fontsLoaded || fontError !== null) && launch.is !== 'starting'
  useEffect(() => {
    if (showing) hideSplash()
  }, [showing])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {showing &&
            match(launch)
              .with({ is: 'waiting' }, () => <OpenElsewhere />)
              .with({ is: 'failed' }, ({ error }) => <WillNotOpen error={error} onRetry={retry} />)
              .with({ is: 'ready' }, ({ client, queryClient }) => (
                <QueryClientProvider client={queryClient}>
                  <ApiProvider trpcClient={client} queryClient={queryClient}>
                    <ErrorBoundary FallbackComponent={Crashed} onReset={() => void queryClient.resetQueries()}>
                      <Screens />
                    </ErrorBoundary>
                  </ApiProvider>
                </QueryClientProvider>
              ))
              .exhaustive()}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
