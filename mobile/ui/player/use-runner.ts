import { useEffect, useEffectEvent, useState } from 'react'

import { restoreRun, startRun } from '@/domain/playback/run'
import type { VoiceNotice } from '@/domain/playback/voice-notice'
import { createRunner, type Runner } from '@/mobile/player/runner'

import { useApiClient, useSettings } from '../api'
import type { Routes } from '../navigation/routes'

type Opened = { is: 'loading' } | { is: 'refused'; message: string } | { is: 'open'; runner: Runner }

/** Plays a snapshot of the routine and the settings for as long as the screen is mounted. */
export const useRunner = (params: Routes['Player']) => {
  // The plain client: a query would refetch under the run, and a mutation would refresh every screen.
  const { playback } = useApiClient()
  const settings = useSettings()
  const [opened, setOpened] = useState<Opened>({ is: 'loading' })
  const [notice, setNotice] = useState<VoiceNotice | null>(null)

  const load = useEffectEvent(async () => {
    const run =
      'saved' in params
        ? restoreRun(params.saved.chain, params.saved.progress)
        : startRun(await playback.chain.query(params.source))
    const raised = new Set<VoiceNotice>()
    return createRunner(run, {
      settings,
      storage: { save: saved => playback.saveRun.mutate(saved), forget: () => playback.forgetRun.mutate() },
      onNotice: kind => {
        if (raised.has(kind)) return
        raised.add(kind)
        playback.claimNotice.mutate(kind).then(isFirst => isFirst && setNotice(kind), console.warn)
      },
    })
  })

  useEffect(() => {
    let isMounted = true
    let close: (() => void) | undefined
    load().then(
      runner => {
        if (!isMounted) return
        runner.open()
        close = runner.close
        setOpened({ is: 'open', runner })
      },
      (error: unknown) => setOpened({ is: 'refused', message: (error as Error).message })
    )
    return () => {
      isMounted = false
      close?.()
    }
  }, [])

  return { opened, notice, dismissNotice: () => setNotice(null) }
}
