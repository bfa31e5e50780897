import type { KeyboardEvent } from 'react'

const STEPS: Partial<Record<string, number>> = {
  ...{ ArrowRight: 1, ArrowUp: 1, PageUp: 5, End: Infinity },
  ...{ ArrowLeft: -1, ArrowDown: -1, PageDown: -5, Home: -Infinity },
}

export const adjustOnArrows = (adjust: (steps: number) => void) => ({
  tabIndex: 0,
  onKeyDown: (event: KeyboardEvent) => {
    const steps = STEPS[event.key]
    if (steps === undefined) return
    event.preventDefault()
    adjust(steps)
  },
})
