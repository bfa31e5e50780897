import type { Chain } from '@/domain/playback/chain'
import type { Command, Run } from '@/domain/playback/run'

/** More than any test plays of an infinite loop. */
const ENDLESS_CYCLES = 400

type Entry = {
  kind: string
  task: number
  cycle: number
  sec: number
  word?: string
  waits?: boolean
  counters?: number[]
}

/** The specification's playback order, as four nested loops. */
export const expand = (chain: Chain, lastCycles = new Map<number, number>()) => {
  const entries: Entry[] = [{ kind: 'countdown', task: 0, cycle: 0, sec: 3 }]
  chain.tasks.forEach(({ steps, repeats, loopMode, loopCount, restSec }, task) => {
    if (task > 0) entries.push({ kind: 'gap', task, cycle: 0, sec: chain.gapSec })
    const cycles = { off: 1, count: loopCount, infinite: (lastCycles.get(task) ?? ENDLESS_CYCLES) + 1 }[loopMode]
    for (let cycle = 0; cycle < cycles; cycle++) {
      if (cycle > 0) entries.push({ kind: 'rest', task, cycle, sec: restSec })
      for (let repeat = 0; repeat < repeats; repeat++)
        for (const [step, { word, durationSec: sec, waitForTap: waits, repeats: times }] of steps.entries())
          for (let time = 0; time < times; time++)
            entries.push({ kind: 'step', task, cycle, sec, word, waits, counters: [repeat, step, time] })
    }
  })
  return entries.filter(entry => entry.sec > 0)
}

/** The Player's rules over an expanded list, sharing no code with the real one. */
export class NaivePlayer {
  status: Run['status'] = 'playing'
  elapsedMs = 0
  /** Goes up whenever an entry is entered or restarted. */
  visit = 0

  private index = 0
  private entries: Entry[]
  private lastCycles = new Map<number, number>()

  constructor(private chain: Chain) {
    this.entries = expand(chain)
  }

  get entry() {
    return this.entries[this.index] as Entry
  }

  pass(ms: number) {
    if (this.status !== 'playing') return
    this.elapsedMs += ms
    while (!this.entry.waits && this.elapsedMs >= this.entry.sec * 1000) {
      const overMs = this.elapsedMs - this.entry.sec * 1000
      if (!this.goTo(this.index + 1)) return
      this.elapsedMs = overMs
    }
  }

  send(command: Command) {
    if (this.status === 'finished' || (this.status === 'stopped' && command !== 'resume')) return
    const { kind, task, cycle } = this.entry
    if (command === 'pause') this.status = 'paused'
    if (command === 'resume') this.status = 'playing'
    if (command === 'stop') this.status = 'stopped'
    if (command === 'skip' || (command === 'nextTask' && kind === 'gap')) this.goTo(this.index + 1)
    if (command === 'previous') this.goTo(this.elapsedMs < 2000 && this.index > 1 ? this.index - 1 : this.index)
    if (command === 'keepLooping') this.lastCycles.delete(task)
    const leavesTask = command === 'nextTask' && kind !== 'gap' && task + 1 < this.chain.tasks.length
    if ((command === 'finishCycle' || leavesTask) && !this.lastCycles.has(task)) this.lastCycles.set(task, cycle)
    this.entries = expand(this.chain, this.lastCycles)
    if (leavesTask) this.goTo(this.entries.findIndex(entry => entry.task > task))
  }

  private goTo(index: number) {
    if (index === this.entries.length) {
      this.status = 'finished'
      return false
    }
    this.index = index
    this.elapsedMs = 0
    this.visit++
    return true
  }
}
