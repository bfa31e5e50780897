import * as Speech from 'expo-speech'
import { Platform } from 'react-native'

import type { Settings } from '@/domain/settings'

export type VoiceSettings = Pick<Settings, 'voiceId' | 'rate' | 'pitch'>

/** Either may never be called. */
type Outcome = { onStart?: () => void; onError?: () => void }

// iOS reads 2 as its fastest speech, about four times the normal speed.
const engineRate = (rate: number) => (Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate)

let stops = 0

/** Speaks after whatever is being said. `voiceId` must be a known voice: iOS stays silent for any other. */
export const speak = (text: string, { voiceId, rate, pitch }: VoiceSettings, { onStart, onError }: Outcome = {}) => {
  const stopsBefore = stops
  Speech.speak(text, {
    voice: voiceId ?? undefined,
    // Android keeps the last rate and pitch where they are left out.
    rate: engineRate(rate),
    pitch,
    onStart,
    // A browser reports speech that we cut short as an error.
    onError: () => {
      if (stops === stopsBefore) onError?.()
    },
  })
}

export const stopSpeaking = () => {
  stops++
  Speech.stop().catch(console.warn)
}
