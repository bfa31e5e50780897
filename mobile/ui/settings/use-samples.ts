import { useFocusEffect } from '@react-navigation/native'

import type { Settings } from '@/domain/settings'
import { playChimeSample, speakSample, stopSamples } from '@/mobile/player/samples'

const SAMPLES = {
  speak: (settings: Settings) => speakSample('Breathe in, and slowly breathe out.', settings),
  chime: playChimeSample,
}

const stopOnLeaving = () => stopSamples

/** Samples that stop when the screen is left. */
export const useSamples = () => {
  useFocusEffect(stopOnLeaving)
  return SAMPLES
}
