import { MAX_STEPS } from '../../limits'
import type { Plan } from '../plan'
import { unreadable } from '../problem'
import { isTimed, type Token } from '../tokens/token'
import { resolveBrackets } from './brackets'
import { noDuration, rhythmOffer } from './no-duration'
import { readCountedSteps } from './reach'
import { splitSteps } from './split'
import { isStray, strayNumber } from './stray-numbers'
import { checkValues } from './values'

const readSteps = (tokens: Token[]) => readCountedSteps(splitSteps(tokens))

/** The steps of one line. Throws `Unreadable` with the first thing in doubt. */
export const readLine = (tokens: Token[]): Plan[] => {
  checkValues(tokens)
  const times = tokens.filter(isTimed).length
  if (times > MAX_STEPS)
    throw unreadable('limit', `A task holds at most ${MAX_STEPS} steps, and this line has ${times}.`)
  if (times > 0) return readSteps(resolveBrackets(tokens, readSteps))
  const strayAt = tokens.findIndex(isStray)
  throw rhythmOffer(tokens) ?? (strayAt >= 0 ? strayNumber(tokens, strayAt) : noDuration(tokens))
}
