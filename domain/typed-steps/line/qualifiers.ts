import { fix, keepAsWords, quoted, replace, spanOf, unreadable } from '../problem'
import { textOf, type Lexeme } from '../text/lexemes'
import { isExactly, mentions, phrases, type PhraseBook } from '../text/phrases'
import { hasWords, isWord, keyOf, lexemesOf, ofType, openWords, type Token } from '../tokens/token'
import { isLooseUnit, readUnit } from '../tokens/units'
import { QUALIFIER, REPEAT_WORD, REST_WORD, STRENGTH, TIMING_WORD, VAGUE_SIDES } from '../tokens/vocabulary'
import { noDuration } from './no-duration'

const BOUND_BEFORE = phrases('up to|at least|at most|no more than|max|maximum|min|minimum|under|within|after|<|≤|≥')
const BOUND_AFTER = phrases('+|or more|or longer|or less|max|maximum|minimum|ish|-ish')
const HOW_OFTEN = phrases('every|alle|cada|каждые|每|毎')
const ALTERNATIVE = phrases('or|ou|oder|или')
const OTHER_SIDE = phrases('other side|other leg|other arm|switch sides|change sides|swap sides|switch legs')
const HOLD = phrases('hold|holding|holds|each')

const find = (book: PhraseBook, lexemes: Lexeme[], from = 0) => {
  for (let at = from; at < lexemes.length; at++) {
    const match = book(lexemes, at)
    if (match) return lexemes.slice(at, match.next)
  }
}

const ending = (book: PhraseBook, lexemes: Lexeme[]) =>
  [3, 2, 1].map(length => lexemes.slice(-length)).find(tail => isExactly(book, tail))

const opening = (book: PhraseBook, lexemes: Lexeme[]) => {
  const match = book(lexemes, 0)
  return match && lexemes.slice(0, match.next)
}

const checkMeaningOfTime = (tokens: Token[], before: Lexeme[], after: Lexeme[], time: Token) => {
  const bound = ending(BOUND_BEFORE, before) ?? opening(BOUND_AFTER, after)
  if (bound) {
    const message = `${quoted(textOf(bound))} leaves the time open. A step needs one length.`
    throw unreadable(
      'range',
      message,
      fix(`Exactly ${textOf(time.lexemes)}`, replace(spanOf(bound), '')),
      keepAsWords(spanOf(bound))
    )
  }
  const dash = before.at(-1)
  if (dash?.key === '-' && dash.spaced && dash.end === time.start && /[-−]/.test(dash.text)) {
    throw unreadable('unclear-number', 'A time cannot be negative.', fix('Remove the minus', replace(dash, '')))
  }
  const counted = ofType(tokens, 'count').length > 0
  const each = !counted && after[0]?.key === 'each' ? after.slice(0, 1) : undefined
  const heldEach = before.findIndex(({ key }, at) => key === 'each' && TIMING_WORD(before, at - 1))
  const repeats =
    find(REPEAT_WORD, after) ?? ending(REPEAT_WORD, before.at(-1)?.key === 'for' ? before.slice(0, -1) : before)
  const rested = (mentions(REST_WORD, [...before, ...after]) && before[0]?.key !== 'relax') || counted
  const qualifier =
    ending(HOW_OFTEN, before) ?? find(QUALIFIER, after) ?? (rested ? find(QUALIFIER, before) : undefined)
  const unsure =
    each ??
    (heldEach >= 0 ? before.slice(heldEach, heldEach + 1) : undefined) ??
    repeats ??
    qualifier ??
    opening(ALTERNATIVE, before)
  if (unsure) {
    const message = `With ${quoted(textOf(unsure))}, ${textOf(time.lexemes)} may not be the length of one step. Write each step out.`
    throw unreadable('unclear-duration', message, keepAsWords(spanOf(unsure)))
  }
}

/** Words set apart from the time may be a step whose own time is missing. */
const checkUntimedParts = (tokens: Token[], time: Token, isOneOfSeveral: boolean) => {
  const pieces: { tokens: Token[]; strength: number }[] = [{ tokens: [], strength: 0 }]
  for (const token of tokens) {
    if (token.type === 'separator' && token.strength > STRENGTH.and)
      pieces.push({ tokens: [], strength: token.strength })
    else pieces.at(-1)?.tokens.push(token)
  }
  const timedAt = pieces.findIndex(piece => piece.tokens.includes(time))
  const timed = pieces[timedAt]?.tokens ?? []
  if (!hasWords(timed)) return
  const timedWords = lexemesOf(timed.filter(isWord))
  const wordsFirst = hasWords(timed.slice(0, timed.indexOf(time)))
  const countedEarly = tokens.some(token => token.type === 'count' && token.start < (timed[0]?.start ?? 0))

  pieces.forEach((piece, at) => {
    if (at === timedAt || !hasWords(piece.tokens)) return
    const trails =
      at > timedAt &&
      wordsFirst &&
      (piece.strength === STRENGTH.strong || (isOneOfSeveral && piece.strength === STRENGTH.comma))
    const asksTime = (isOneOfSeveral || at > timedAt) && isExactly(TIMING_WORD, openWords(piece.tokens))
    const ownCount = piece.tokens.some(({ type }) => type === 'count') && !mentions(HOLD, timedWords) && at < timedAt
    const numeric = piece.tokens.some(
      (token, index) =>
        token.type === 'words' && token.numeric && TIMING_WORD(lexemesOf(piece.tokens.slice(index - 1, index)), 0)
    )
    if (trails || asksTime || ownCount || numeric || (countedEarly && REST_WORD(timedWords, 0)))
      throw noDuration(piece.tokens)
  })
}

/** Refuses a step whose other words change what its time means. */
export const checkQualifiers = (tokens: Token[], isOneOfSeveral: boolean) => {
  const timeAt = tokens.findIndex(({ type }) => type === 'duration')
  const time = tokens[timeAt] as Token
  const isText = ({ type }: Token) => type !== 'count' && type !== 'sides'
  const before = openWords(tokens.slice(0, timeAt).filter(isText))
  const after = openWords(tokens.slice(timeAt + 1).filter(isText))
  const words = [...before, ...after]

  const vague = find(VAGUE_SIDES, words)
  if (vague) {
    const message = `With ${quoted(textOf(vague))}, it is unclear whether the time is for each side or in all.`
    throw unreadable(
      'unclear-sides',
      message,
      fix('Left, then right', replace(spanOf(vague), ' each side')),
      keepAsWords(spanOf(vague))
    )
  }
  const other = hasWords(tokens.slice(0, timeAt)) ? find(OTHER_SIDE, after) : undefined
  if (other)
    throw unreadable(
      'unclear-sides',
      'The other side has no time. Write “each side” after the time.',
      keepAsWords(spanOf(other))
    )
  const loose = words.find((_, at) => isLooseUnit(words, at))
  if (loose)
    throw unreadable(
      'no-duration',
      `${quoted(loose.text)} has no number that can be read. Write it in digits.`,
      keepAsWords(loose)
    )
  const clockTime =
    textOf(time.lexemes).includes(':') && (before.at(-1)?.key === 'at' || readUnit(after, 0)?.value === 'other')
  if (clockTime)
    throw unreadable(
      'unclear-number',
      `${quoted(textOf(time.lexemes))} looks like a time of day or a pace.`,
      keepAsWords(time)
    )
  checkMeaningOfTime(tokens, before, after, time)
  checkUntimedParts(tokens, time, isOneOfSeveral)

  // "10 reps in 30s" is one step of 30 s. "10 reps of 5s" is ten.
  const count = ofType(tokens.slice(0, timeAt), 'count').at(-1)
  const tied =
    count && (count.lexemes.at(-1)?.key === 'of' || tokens.some(token => keyOf(token) === 'x') || mentions(HOLD, words))
  const inTotal = /^(in|total)$/.test(before.at(-1)?.key ?? '') && tokens[timeAt - 2] === count && !isOneOfSeveral
  if (count && (inTotal || (count.of === 'reps' && !tied))) {
    const message = `Is ${textOf(time.lexemes)} the time for each of ${quoted(textOf(count.lexemes))}, or for all of them?`
    const link = inTotal ? [replace(tokens[timeAt - 1] as Token, '')] : []
    throw unreadable('unclear-count', message, fix('For each', replace(count, `x${count.times}`), ...link), {
      ...keepAsWords(count),
      label: 'For all',
    })
  }
}
