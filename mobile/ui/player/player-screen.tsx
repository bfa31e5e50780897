import { usePreventRemove } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import ListX from 'lucide-react-native/icons/list-x'
import { useSyncExternalStore, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { isOver } from '@/domain/playback/run'
import type { Runner } from '@/mobile/player/runner'
import { SchemeScope } from '@/mobile/theme/scheme'

import { FilledButton } from '../ds/buttons/buttons'
import { EmptyState } from '../ds/layout/empty-state'
import { Page } from '../ds/layout/screens'
import type { RouteProps } from '../navigation/routes'
import { PlayingView } from './playing-view'
import { RunSummary } from './run-summary'
import { useRunner } from './use-runner'
import { VoiceNoticeBar } from './voice-notice-bar'

const RunView = ({ runner, notice, onDone }: { runner: Runner; notice: ReactNode; onDone: () => void }) => {
  const moment = useSyncExternalStore(runner.subscribe, runner.moment)
  const hasEnded = isOver(moment.run)
  // Going back stops at the summary, so that a stray swipe costs nothing.
  usePreventRemove(!hasEnded, () => runner.send('stop'))
  return (
    <>
      {notice}
      {hasEnded ? (
        <RunSummary run={moment.run} onContinue={() => runner.send('resume')} onDone={onDone} />
      ) : (
        <PlayingView moment={moment} runner={runner} />
      )}
    </>
  )
}

export const PlayerScreen = ({ navigation, route }: RouteProps<'Player'>) => {
  const { opened, notice, dismissNotice } = useRunner(route.params)
  const leave = () => navigation.isFocused() && navigation.goBack()
  return (
    <SchemeScope value="dark">
      <StatusBar style="light" />
      <Page>
        {opened.is === 'refused' && (
          <EmptyState icon={ListX} title="Nothing to play" message={opened.message}>
            <FilledButton label="Back" onPress={leave} />
          </EmptyState>
        )}
        {opened.is === 'open' && (
          <RunView
            runner={opened.runner}
            notice={notice && <VoiceNoticeBar notice={notice} onDismiss={dismissNotice} />}
            onDone={leave}
          />
        )}
        <View style={{ height: useSafeAreaInsets().bottom }} />
      </Page>
    </SchemeScope>
  )
}
