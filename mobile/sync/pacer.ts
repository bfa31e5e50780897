import { Mutex } from 'async-mutex'

import { ServerRefusal } from './http'
import type { Link } from './link'

/** Lets a burst of edits travel together. */
const AFTER_CHANGE_MS = 1000
const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 300_000

/** The spread keeps devices from all returning at once after an outage. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.75 + Math.random() / 4)

/** Decides when `attempt` runs: one at a time, and again after a growing wait each time that it throws. */
export const createPacer = (schedule: Link['schedule'], attempt: () => Promise<void>) => {
  const turn = new Mutex()
  let waiting: Promise<void> | null = null
  let cancelTimer: (() => void) | null = null
  let failures = 0

  const stopTimer = () => {
    cancelTimer?.()
    cancelTimer = null
  }
  const runIn = (delayMs: number) => {
    stopTimer()
    cancelTimer = schedule(() => void now(), delayMs)
  }

  /** Resolves once an attempt that began after the call has ended. */
  const now = () =>
    (waiting ??= turn.runExclusive(async () => {
      waiting = null
      stopTimer()
      try {
        await attempt()
        failures = 0
      } catch (error) {
        runIn(Math.max(backoffMs(failures++), error instanceof ServerRefusal ? error.retryAfterMs : 0))
      }
    }))

  return {
    now,
    /** Does not cut a backoff short. */
    soon: () => {
      if (!cancelTimer) runIn(AFTER_CHANGE_MS)
    },
  }
}
