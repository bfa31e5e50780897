import { isWord, openWords, token, type Token } from '../tokens/token'
import { isLooseUnit } from '../tokens/units'
import { TIMING_WORD } from '../tokens/vocabulary'
import { rhythmOffer } from './no-duration'
import { isStray } from './stray-numbers'

export const hasUnit = (tokens: Token[]) => {
  const words = openWords(tokens)
  return (
    tokens.some(part => part.type === 'duration' || part.type === 'doubt') ||
    words.some((_, at) => isLooseUnit(words, at))
  )
}

/** For a text with no unit anywhere. A number before a word is left alone: "10 push-ups" are not seconds. */
export const withBareSeconds = (tokens: Token[]) => {
  if (rhythmOffer(tokens)) return tokens
  return tokens.map((part, at) => {
    const next = tokens[at + 1]
    if (!isStray(part, at, tokens) || (next && isWord(next) && !TIMING_WORD(next.lexemes, 0))) return part
    const isThousands = /^\d{3}$/.test(part.lexemes[2]?.key ?? '')
    const isCells = part.lexemes[1]?.key === ','
    return isThousands || isCells ? part : token({ type: 'duration', sec: part.value, bare: true }, part.lexemes)
  })
}
