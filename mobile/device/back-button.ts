import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While `onBack` is given, Android's Back calls it instead of leaving the screen. */
export const useBackButton = (onBack: (() => void) | null) => {
  const handleBack = useEffectEvent(() => onBack?.())
  const active = onBack !== null
  useEffect(() => {
    if (!active) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [active])
}
