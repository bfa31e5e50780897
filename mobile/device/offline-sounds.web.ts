import { preload } from 'expo-audio'

import { SILENCE_FILE, SOUND_FILES } from './sound-files'

/** A browser would fetch each sound at Play, when the network may be gone. */
export const keepSoundsForOffline = () => {
  const files = Object.values(SOUND_FILES).flatMap(sounds => Object.values(sounds))
  for (const file of new Set([SILENCE_FILE, ...files])) void preload(file)
}
