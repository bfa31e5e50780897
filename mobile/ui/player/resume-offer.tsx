import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { formatDuration } from '@/domain/duration'
import { readoutOf } from '@/domain/playback/readout'
import { restoreRun } from '@/domain/playback/run'
import { listVoices } from '@/mobile/device/voices'

import { useApiClient } from '../api'
import { useOverlays } from '../ds/overlays/use-overlays'

/** At the app's start, offers the run that was under way when it last ended. */
export const ResumeOffer = () => {
  const { playback } = useApiClient()
  const { confirm } = useOverlays()
  const navigation = useNavigation()

  const offer = useEffectEvent(async () => {
    const saved = await playback.savedRun.query()
    if (!saved) return
    const { doneSec, totalSec } = readoutOf(restoreRun(saved.chain, saved.progress))
    const isWanted = await confirm({
      title: 'Pick up where you were?',
      message: `“${saved.chain.title}” was at ${formatDuration(doneSec)} of ${formatDuration(totalSec)}.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Discard',
    })
    if (isWanted) navigation.navigate('Player', { saved })
    else await playback.forgetRun.mutate()
  })

  useEffect(() => {
    // Android starts its speech engine on first use, which must not be the first cue.
    void listVoices()
    offer().catch(console.warn)
  }, [])

  return null
}
