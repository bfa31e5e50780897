import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { knownVoices, listVoices } from '@/mobile/device/voices'

const ASK_AGAIN_MS = 1000

/** Null until the system first answers. While it has no voices it is asked again, since an engine can start late. */
export const useVoices = () => {
  const [voices, setVoices] = useState(() => (knownVoices().length > 0 ? knownVoices() : null))
  useFocusEffect(
    useCallback(() => {
      let focused = true
      const ask = async () => {
        const answer = await listVoices()
        if (!focused) return
        setVoices(answer)
        if (answer.length === 0) timer = setTimeout(() => void ask(), ASK_AGAIN_MS)
      }
      let timer = setTimeout(() => void ask())
      return () => {
        focused = false
        clearTimeout(timer)
      }
    }, [])
  )
  return voices
}
