import type { Chain } from '@/domain/playback/chain'
import { isOver, type Progress, type Run } from '@/domain/playback/run'

/** Where a run is kept against the app being killed. Neither call may wait on a timer. */
export type RunStorage = {
  /** `chain` is null where it is the one saved before. */
  save: (run: { chain: Chain | null; progress: Progress }) => Promise<unknown>
  forget: () => Promise<unknown>
}

/** Writes one run at a time. Where storage is slow only the latest waits, and where it fails the run plays on. */
export const createRunSaver = (storage: RunStorage) => {
  let storedChain: Chain | null = null
  let waiting: Run | null = null
  let isWriting = false

  const write = async (run: Run) => {
    const { chain, position, elapsedMs, playedMs, closedLoops } = run
    if (isOver(run)) {
      storedChain = null
      await storage.forget()
    } else {
      const progress = { position, elapsedMs, playedMs, closedLoops }
      await storage.save({ chain: chain === storedChain ? null : chain, progress })
      storedChain = chain
    }
  }

  const drain = async () => {
    isWriting = true
    while (waiting) {
      const run = waiting
      waiting = null
      await write(run).catch(console.warn)
    }
    isWriting = false
  }

  return (run: Run) => {
    waiting = run
    if (!isWriting) void drain()
  }
}
