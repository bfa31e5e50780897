import { createAudioPlayer } from 'expo-audio'

import type { Chime } from '@/domain/playback/sounds'

import { setAudioMode, takeAudioSession } from './audio-session'
import { SOUND_FILES } from './sound-files'

/** Makes samples audible, also with the silent switch on, and leaves other apps' music alone. */
export const prepareForSamples = async () => {
  await setAudioMode({ interruptionMode: 'mixWithOthers', shouldPlayInBackground: false })
  await takeAudioSession()
}

/** Returns the way to stop it. */
export const playChimeOnce = (chime: Chime) => {
  const player = createAudioPlayer(SOUND_FILES[chime].step)
  player.play()
  return () => {
    player.pause()
    player.release()
  }
}
