import type { KeyboardEvent } from 'react'

export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return
    event.preventDefault()
    onPress()
  },
})
