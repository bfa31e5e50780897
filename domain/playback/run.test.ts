import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { anyChain, BREATH, chainOf, LARGEST_TASK } from '@/testing/chains'
import { expand } from '@/testing/naive-player'
import protocols from '@/testing/published-protocols.json'
import { routine, step } from '@/testing/routines'

import type { Routine } from '../task'
import type { Chain } from './chain'
import { dueCue } from './cues'
import { chainSec, positionAfter, positionBefore, START, type Position } from './position'
import { countersText, readoutOf } from './readout'
import { advance, obey, startRun, type Command, type Run } from './run'

const at = (chain: Chain, sec: number) => advance(startRun(chain), 3000 + sec * 1000)
const after = (run: Run, ...commands: Command[]) => commands.reduce(obey, run)
const shown = (run: Run) => {
  const { heading, secondsLeft, counters } = readoutOf(run)
  return `${heading} ${secondsLeft} | ${countersText(counters)}`
}

// The readings are model-labelled; each entry names the page that published the protocol.
test.each(protocols)('$name plays for its total with its count of cues', ({ tasks, gapSec, totalSec, cueCount }) => {
  const routines = tasks.map(({ title, steps, loopMode, ...counts }) =>
    routine(title, {
      ...counts,
      loopMode: loopMode as Routine['loopMode'],
      steps: steps.map(parts => step(...(parts as Parameters<typeof step>))),
    })
  )
  let run = startRun(chainOf(routines, gapSec))
  let spoken = 0
  for (let sec = 0; sec < 86_400 && run.status === 'playing'; sec++) {
    spoken += dueCue(run, { rate: 1, hasVoice: true })?.phrases.length ?? 0
    run = advance({ ...run, cuedSec: Math.floor(run.elapsedMs / 1000) }, 1000)
  }
  expect(chainSec(run.chain)).toBe(totalSec ?? Infinity)
  expect(run.status === 'finished' ? [run.playedMs / 1000, spoken] : [null, null]).toEqual([totalSec, cueCount])
})

test('playing any chain takes exactly its estimate, however the time is sliced', () => {
  fc.assert(
    fc.property(anyChain({ endless: false }), fc.array(fc.nat(9000)), (chain, slices) => {
      let leftMs = 3000 + chainSec(chain) * 1000 - 1
      let run = startRun(chain)
      for (const slice of [...slices, Infinity]) {
        const ms = Math.min(slice, leftMs)
        leftMs -= ms
        run = advance(run, ms)
        expect(readoutOf(run).doneSec).toBe(Math.floor(run.playedMs / 1000))
      }
      expect(run.status).toBe('playing')
      expect(advance(run, 1)).toMatchObject({ status: 'finished', playedMs: chainSec(chain) * 1000 })
    })
  )
})

test('going back undoes going forward, through every segment of the expanded list', () => {
  fc.assert(
    fc.property(anyChain({ endless: false }), chain => {
      const positions: Position[] = []
      for (let next: Position | null = START; next; next = positionAfter(chain, next)) positions.push(next)
      expect(positions).toHaveLength(expand(chain).length)
      expect(positions.map(position => positionBefore(chain, position))).toEqual([
        null,
        null,
        ...positions.slice(1, -1),
      ])
    })
  )
})

test('the largest task can be walked from either end', () => {
  const chain = chainOf([LARGEST_TASK, BREATH])
  const lastStep = after(at(chain, 1), 'nextTask', 'previous')
  expect(shown(lastStep)).toBe('Step 100 7200 | task 1 of 2 · step 100 of 100 · repeat 999 of 999 · cycle 99 of 99')
  const { totalSec, doneSec } = readoutOf(lastStep)
  expect(totalSec - doneSec).toBe(7200 + 48)
})

describe('controls', () => {
  const breath = chainOf(BREATH)
  const endless = routine('Endless', { steps: [step('In', 4), step('Out', 6)], loopMode: 'infinite' })
  const session = chainOf([endless, BREATH], 5)

  test.each<[string, Run, Command[], string]>([
    ['Skip ends the countdown', at(breath, -3), ['skip'], 'In 4 | step 1 of 3 · cycle 1 of 2'],
    ['Skip leads into a rest', at(breath, 12), ['skip'], 'Rest 10 | cycle 2 of 2'],
    ['Skip ends a rest', at(breath, 20), ['skip'], 'In 4 | step 1 of 3 · cycle 2 of 2'],
    ['Previous restarts after 2 s', at(breath, 6), ['previous'], 'Hold 7 | step 2 of 3 · cycle 1 of 2'],
    ['Previous goes back within 2 s', at(breath, 5.999), ['previous'], 'In 4 | step 1 of 3 · cycle 1 of 2'],
    ['Previous crosses cycles', at(breath, 29), ['previous', 'previous'], 'Out 8 | step 3 of 3 · cycle 1 of 2'],
    ['The countdown comes once', at(breath, 1), ['previous', 'previous'], 'In 4 | step 1 of 3 · cycle 1 of 2'],
    ['Previous restarts the countdown', at(breath, -2), ['previous'], 'Get ready 3 | cycle 1 of 2'],
    ['A loop goes on', at(session, 1001), [], 'In 3 | task 1 of 2 · step 1 of 2 · cycle 101 of ∞'],
    ['Next task leaves a loop', at(session, 21), ['nextTask'], '4-7-8 5 | task 2 of 2 · cycle 1 of 2'],
    [
      'Next task in a gap starts the task that it leads to',
      at(session, 21),
      ['nextTask', 'nextTask', 'nextTask'],
      'In 4 | task 2 of 2 · step 1 of 3 · cycle 1 of 2',
    ],
    [
      'Previous returns to the cycle at which a loop was left',
      at(session, 21),
      ['nextTask', 'previous'],
      'Out 6 | task 1 of 2 · step 2 of 2 · cycle 3 of 3',
    ],
  ])('%s', (_name, run, commands, expected) => {
    expect(shown(after(run, ...commands))).toBe(expected)
    const whilePaused = after(run, 'pause', ...commands)
    expect([whilePaused.status, shown(advance(whilePaused, 60_000))]).toEqual(['paused', expected])
  })

  test('Skip on the last step finishes, and nothing changes a finished run', () => {
    const finished = after(at(breath, 47), 'skip')
    expect(finished.status).toBe('finished')
    expect(after(finished, 'previous', 'resume', 'stop', 'skip')).toBe(finished)
  })

  test('a stopped run continues where it stood', () => {
    const run = at(breath, 5.5)
    expect(after(advance(after(run, 'stop', 'skip'), 9000), 'resume')).toEqual(run)
  })

  test('Finish this cycle ends a loop with its cycle, and can be taken back', () => {
    const closing = after(at(chainOf(endless), 21), 'finishCycle')
    expect(readoutOf(closing)).toMatchObject({ totalSec: 30, loop: 'closed' })
    expect(advance(closing, 9000).status).toBe('finished')
    expect(readoutOf(advance(after(closing, 'keepLooping'), 9000))).toMatchObject({ totalSec: Infinity, loop: 'open' })
  })

  test('a step that waits for a tap holds, and the total uses its duration', () => {
    const chain = chainOf(routine('Set', { steps: [{ ...step('Push-ups', 20), waitForTap: true }, step('Stand', 5)] }))
    const holding = at(chain, 90)
    expect(readoutOf(holding)).toMatchObject({ holding: true, secondsLeft: -70, doneSec: 20, totalSec: 25 })
    expect(advance(after(holding, 'skip'), 5000)).toMatchObject({ status: 'finished', playedMs: 95_000 })
  })
})
