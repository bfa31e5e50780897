import { textOf, type Lexeme } from '../text/lexemes'
import { isWord, keyOf, lexemesOf, type Token } from '../tokens/token'
import { STRENGTH } from '../tokens/vocabulary'

const EDGE_MARKS = new Set(': - = @ ~ * _ … \\'.split(' '))
const BEFORE_TIME = new Set(
  'for about approx approximately around roughly another x ≈ für por durante pendant'.split(' ')
)
const AFTER_TIME = new Set('of x each long de'.split(' '))

const isEdge = (token: Token) =>
  token.type === 'separator' ? !/^[!?]$/.test(keyOf(token) ?? '') : EDGE_MARKS.has(keyOf(token) ?? '')

const trim = (tokens: Token[], dropsFirst: (token: Token) => boolean, dropsLast: (token: Token) => boolean) => {
  let [from, to] = [0, tokens.length]
  while (from < to && dropsFirst(tokens[from] as Token)) from++
  while (from < to && dropsLast(tokens[to - 1] as Token)) to--
  return tokens.slice(from, to)
}

const isValue = ({ type }: Token) => type === 'duration' || type === 'count' || type === 'sides' || type === 'group'

/** The stretches of words around a step's time and counts, without the joints that tie them to those. */
export const wordRuns = (tokens: Token[]) => {
  const runs: { tokens: Token[]; parted: boolean }[] = []
  let from = 0
  let parted = false
  for (let at = 0; at <= tokens.length; at++) {
    const next = tokens[at]
    if (next && !isValue(next)) continue
    const [previous, whole] = [tokens[from - 1], tokens.slice(from, at)]
    const isAnd = (token: Token) => token.type === 'separator' && token.strength === STRENGTH.and
    const run = trim(
      whole,
      token =>
        // "And relax" keeps its first word.
        (token.type === 'separator' ? !isAnd(token) : isEdge(token)) ||
        (previous?.type === 'duration' && token === whole[0] && AFTER_TIME.has(keyOf(token) ?? '')),
      token => isEdge(token) || (next?.type === 'duration' && BEFORE_TIME.has(keyOf(token) ?? ''))
    )
    parted ||= whole[0]?.type === 'separator' && whole[0] !== run[0]
    if (run.some(token => isWord(token) || (runs.length > 0 && keyOf(token) === ')'))) {
      runs.push({ tokens: run, parted })
      parted = whole.at(-1) !== run.at(-1) && whole.at(-1)?.type === 'separator'
    }
    from = at + 1
  }
  return runs
}

const unquoted = (lexemes: Lexeme[]) => {
  const marks = lexemes.filter(({ key }) => key === '"')
  const wrapped = marks.length === 2 && marks[0] === lexemes[0] && marks[1] === lexemes.at(-1)
  return wrapped ? lexemes.slice(1, -1) : lexemes
}

/** What is spoken for these tokens. */
export const wordOf = (tokens: Token[]) => {
  const lexemes = wordRuns(tokens).flatMap(({ tokens: run, parted }, index) => {
    const [first, ...rest] = lexemesOf(run) as [Lexeme, ...Lexeme[]]
    const joint: Lexeme[] = index > 0 && parted ? [{ ...first, text: ',', key: ',', spaced: false }] : []
    return [...joint, { ...first, spaced: index > 0 && first.key !== ')' }, ...rest]
  })
  return textOf(unquoted(lexemes))
}
