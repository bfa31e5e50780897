import { readLine } from '../line/read-line'
import { checkValues } from '../line/values'
import { repeated, type Plan } from '../plan'
import { quoted, unreadable } from '../problem'
import { lex, type Lexeme } from '../text/lexemes'
import type { Line } from '../text/lines'
import { withoutEmphasis } from '../text/markup'
import { scan } from '../tokens/scan'
import { hasWords, lexemesOf, ofType, token, type Token } from '../tokens/token'
import { HOUR, MINUTE, readUnit } from '../tokens/units'
import type { Column } from './columns'

type Cell = { column: Column; lexemes: Lexeme[] }

const EMPTY = /^([-–—]*|n\/a|none)$/i

/** Lexes each cell at its place in the line, so that a fix can rewrite it. */
const placeCells = (line: Line, texts: string[], columns: Column[]) => {
  let from = 0
  return texts.flatMap((text, at): Cell[] => {
    const found = line.text.indexOf(text, from)
    const start = found < 0 ? from : found
    if (found >= 0) from = found + text.length
    const column = columns[at] ?? { title: '', role: 'other' }
    return EMPTY.test(text.trim()) ? [] : [{ column, lexemes: withoutEmphasis(lex(text, line.start + start)) }]
  })
}

const unitLexeme = (unitSec: number, { end }: Lexeme): Lexeme => {
  const key = unitSec === HOUR ? 'h' : unitSec === MINUTE ? 'min' : 's'
  return { kind: 'letters', text: key, key, spaced: true, start: end, end }
}

/** A cell's tokens, with the column's unit after a number that has none. */
const timeTokens = (lexemes: Lexeme[], unitSec: number | undefined) => {
  const tokens = scan(lexemes)
  const [first] = tokens
  const last = first?.lexemes.at(-1)
  const isFigure = first?.type === 'number' || (first?.type === 'words' && first.numeric === true)
  const isHours = first?.type === 'duration' && unitSec === HOUR && last?.kind === 'digits'
  if (
    unitSec === undefined ||
    !first ||
    !last ||
    !(isFigure || isHours) ||
    (tokens[1]?.lexemes[0]?.kind === 'letters' && tokens[1].type === 'words')
  )
    return tokens
  return scan([...first.lexemes, unitLexeme(unitSec, last), ...lexemes.slice(first.lexemes.length)])
}

const countToken = ({ column, lexemes }: Cell) => {
  const tokens = scan(lexemes)
  const [first] = tokens
  if (column.role === 'count' && first?.type === 'number' && !hasWords(tokens.slice(1))) {
    const times = first.lexemes.length > 1 && first.lexemes[2]?.key.length === 3 ? NaN : first.value
    return [token({ type: 'count', times, of: column.of }, first.lexemes), ...tokens.slice(1)]
  }
  if (first?.type === 'count' && !hasWords(tokens)) return tokens
  throw unreadable('table', `The cell under ${quoted(column.title)} is not one whole number.`)
}

const literal = (lexemes: Lexeme[]) => token({ type: 'words', literal: true }, lexemes)

const isNumeric = ({ lexemes }: Cell) =>
  lexemes[0]?.kind === 'digits' && !hasWords(scan(lexemes).filter(({ type }) => type !== 'number'))

/** The name cell is taken word for word, but for a closing "each side". */
const nameTokens = (cells: Cell[]) => {
  const lexemes = cells.flatMap(({ lexemes: [first, ...rest] }, at) =>
    first
      ? [...(at > 0 ? [{ ...first, text: ',', key: ',', spaced: false }] : []), { ...first, spaced: true }, ...rest]
      : []
  )
  const [sides] = ofType(scan(lexemes), 'sides')
  const name = sides ? lexemes.filter(({ end }) => end <= sides.start) : lexemes
  if (!sides || lexemes.some(({ start, kind }) => start >= sides.end && kind !== 'symbol'))
    return lexemes.length > 0 ? [literal(lexemes)] : []
  return [literal(/^[-,(]$/.test(name.at(-1)?.key ?? '') ? name.slice(0, -1) : name), sides]
}

/** Hours, minutes and seconds in columns of their own add up. */
const summed = (cells: Token[][]): Token[] => {
  const times = ofType(cells.flat(), 'duration')
  if (cells.length < 2 || times.length !== cells.flat().length) return cells.flat()
  return [token({ type: 'duration', sec: times.reduce((sum, { sec }) => sum + sec, 0) }, lexemesOf(times))]
}

export const tableRow = (line: Line, texts: string[], columns: Column[]) => {
  const cells = placeCells(line, texts, columns)
  const inRole = (...roles: Column['role'][]) => cells.filter(({ column }) => roles.includes(column.role))
  const rowUnit = readUnit(inRole('unit')[0]?.lexemes ?? [], 0)?.value
  const timed = inRole('time', 'rest').map(({ column, lexemes }) => {
    const { unitSec, word } = column as Extract<Column, { unitSec: unknown }>
    return {
      role: column.role,
      unitSec,
      word,
      tokens: timeTokens(lexemes, unitSec ?? (typeof rowUnit === 'number' ? rowUnit : undefined)),
    }
  })
  const name = nameTokens(
    inRole('name', 'other').filter(
      cell => !isNumeric(cell) || (cell.column.role === 'name' && inRole('name', 'other').length === 1)
    )
  )

  const read = (withUnits: (tokens: Token[]) => Token[]): Plan[] => {
    const stray = inRole('other').find(cell => isNumeric(cell) && cell !== cells[0])
    if (stray)
      throw unreadable(
        'table',
        `It is unclear what the number in ${stray.column.title ? `the column ${quoted(stray.column.title)}` : 'the column with no header'} means.`
      )
    if (inRole('unit').length > 0 && typeof rowUnit !== 'number')
      throw unreadable('unknown-unit', 'The unit of this row is not seconds, minutes or hours.')
    const counts = inRole('count').flatMap(countToken)
    const work = timed.filter(({ role }) => role === 'time')
    const rests = timed.filter(
      ({ role, tokens }) =>
        role === 'rest' && !/^0+$/.test(tokens[0]?.lexemes.map(({ key }) => key.replace(/\D/g, '')).join('') ?? '')
    )
    const isOneTime =
      new Set(work.map(({ unitSec }) => unitSec)).size === work.length && work.every(({ unitSec }) => unitSec)
    const whole = { word: '', tokens: summed(work.map(({ tokens }) => tokens)) }
    const [first = whole, ...later] = isOneTime || work.length < 2 ? [] : work
    if (later.some(({ word }) => !word))
      throw unreadable('table', 'This row has more than one time. Keep one column of times.')
    const step = (words: Token[], tokens: Token[], own: Token[] = []) => {
      const time = withUnits(tokens)
      if (time.length === 0) throw unreadable('no-duration', 'This row has no duration.')
      return readLine([...words.slice(0, 1), ...time, ...own, ...words.slice(1)])
    }
    const titled = (word: string) => (word ? [literal(lex(word).map(lexeme => ({ ...lexeme, spaced: true })))] : [])
    const others = [...later, ...rests].flatMap(({ word, tokens }) => step(titled(word), tokens))
    const firstName = first.word ? [literal(lexemesOf([...name, ...titled(first.word)]))] : name
    if (others.length === 0) return step(firstName, first.tokens, counts)
    // A rest follows each set, not each repetition.
    const isOuter = (count: Token) => count.type === 'count' && (count.of !== 'reps' || later.length > 0)
    checkValues(counts)
    const inner = step(
      firstName,
      first.tokens,
      counts.filter(count => !isOuter(count))
    )
    return ofType(counts.filter(isOuter), 'count').reduce(
      (plans, { times }) => repeated(plans, times),
      [...inner, ...others]
    )
  }
  return {
    tokens: [...name, ...timed.flatMap(({ tokens }) => tokens)],
    remarks: inRole('remarks').map(({ column }) => column.title),
    read,
  }
}
