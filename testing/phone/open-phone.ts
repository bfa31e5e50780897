import { onTestFinished, vi } from 'vitest'

import type { Chain } from '@/domain/playback/chain'
import { readoutOf } from '@/domain/playback/readout'
import { startRun, type Run } from '@/domain/playback/run'
import type { VoiceNotice } from '@/domain/playback/voice-notice'
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'
import type { RunStorage } from '@/mobile/player/run-saver'

import { SimulatedAudio } from './simulated-audio'
import { SimulatedSpeech, type SpeechBehaviour } from './simulated-speech'
import { JITTER_MS, World, type Os } from './world'

export const PHONES: Os[] = ['ios', 'android']

export const PHONES_IN_EACH_MODE = PHONES.flatMap(os => [true, false].map(duck => ({ os, duck })))

/** One heartbeat and its jitter. */
export const ALLOWED_LATENESS_MS = 100 + JITTER_MS

type Options = Partial<SpeechBehaviour> & {
  /** Leaves the app with timers alone, and without the rule that no heartbeat means a pause. */
  withoutHeartbeat?: boolean
}

const NO_STORAGE: RunStorage = { save: () => Promise.resolve(), forget: () => Promise.resolve() }

/** A fresh copy of the real `player/` and `device/` code on simulated libraries, timers and clocks. */
export const openPhone = async (os: Os, { withoutHeartbeat = false, ...speechBehaviour }: Options = {}) => {
  const world = new World(os)
  const audio = new SimulatedAudio(world)
  audio.withoutHeartbeat = withoutHeartbeat
  const speech = new SimulatedSpeech(world, {
    voices: ['en-ava', 'en-daniel'],
    listing: 'prompt',
    failing: [],
    callsBack: true,
    slowness: 1,
    ...speechBehaviour,
  })
  const screen = { isKeptOn: false }

  vi.unstubAllGlobals()
  vi.resetModules()
  vi.doMock('react-native', () => ({ Platform: { OS: withoutHeartbeat ? 'web' : os } }))
  vi.doMock('expo-audio', () => audio.module)
  vi.doMock('expo-speech', () => speech.module)
  vi.doMock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: () => world.call(() => (screen.isKeptOn = true)),
    deactivateKeepAwake: () => world.call(() => (screen.isKeptOn = false)),
  }))
  const { createRunner } = await import('@/mobile/player/runner')
  const samples = await import('@/mobile/player/samples')
  const { listVoices } = await import('@/mobile/device/voices')

  vi.stubGlobal('setTimeout', world.setTimeout)
  vi.stubGlobal('clearTimeout', world.remove)
  vi.stubGlobal('performance', { now: () => world.nowMs })
  vi.stubGlobal(
    'Date',
    class extends Date {
      static override now = () => world.nowMs + world.wallClockOffsetMs
    }
  )
  onTestFinished(() => void vi.unstubAllGlobals())

  const open = (run: Run, settings: Partial<Settings> = {}, storage = NO_STORAGE) => {
    const notices = new Set<VoiceNotice>()
    const runner = createRunner(run, {
      settings: { ...DEFAULT_SETTINGS, ...settings },
      storage,
      onNotice: notice => notices.add(notice),
    })
    runner.open()
    return { ...runner, notices, run: () => runner.moment().run, readout: () => readoutOf(runner.moment().run) }
  }

  return {
    world,
    audio,
    speech,
    screen,
    samples,
    listVoices,
    open,
    play: (chain: Chain, settings?: Partial<Settings>, storage?: RunStorage) =>
      open(startRun(chain), settings, storage),
    pass: (sec: number) => world.pass(Math.round(sec * 1000)),
    lock: () => {
      world.lockedAtMs = world.nowMs
      audio.onLock()
    },
    unlock: () => (world.lockedAtMs = null),
    words: () => speech.asked.filter(({ startedAtMs }) => startedAtMs !== undefined).map(({ text }) => text),
    sounds: () => audio.rung.map(({ name }) => name),
  }
}

export type Phone = Awaited<ReturnType<typeof openPhone>>
