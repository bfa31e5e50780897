import type { Settings } from '@/domain/settings'
import { playChimeOnce, prepareForSamples } from '@/mobile/device/sample-sound'
import { speak, stopSpeaking } from '@/mobile/device/speech'
import { knownVoices } from '@/mobile/device/voices'

let current: { stop?: () => void } | null = null

export const stopSamples = () => {
  current?.stop?.()
  current = null
}

/** One sample at a time. `start` returns the way to stop it. */
const playSample = (start: () => () => void) => {
  stopSamples()
  const sample: typeof current = {}
  current = sample
  prepareForSamples()
    .then(() => {
      if (current === sample) sample.stop = start()
    })
    .catch(console.warn)
}

export const speakSample = (text: string, settings: Settings) =>
  playSample(() => {
    const voice = knownVoices().find(({ id }) => id === settings.voiceId)
    speak(text, { ...settings, voiceId: voice?.id ?? null })
    return stopSpeaking
  })

export const playChimeSample = (chime: Settings['chime']) => playSample(() => playChimeOnce(chime))
