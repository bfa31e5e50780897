import { lex, type Lexeme } from '../text/lexemes'
import { isExactly, mentions, phraseBook, phrases } from '../text/phrases'
import { COUNT_WORD } from '../tokens/counts'
import type { TokenOf } from '../tokens/token'
import { readUnit } from '../tokens/units'
import { REST_WORD } from '../tokens/vocabulary'

export type Column = { title: string } & (
  | { role: 'time' | 'rest'; unitSec: number | undefined; word: string }
  | { role: 'count'; of: TokenOf<'count'>['of'] }
  | { role: 'index' | 'remarks' | 'name' | 'unit' | 'other' }
)

const TIME = phrases(
  'duration|time|length|hold|work|durationsec|dauer|zeit|durée|temps|duración|tiempo|duração|durata|tempo|' +
    'время|длительность|时间|时长|時間|시간|समय|अवधि|المدة|الوقت|זמן'
)
const PHASE = phrases('inhale|exhale|hold')
const ROLES = phraseBook<'index' | 'remarks' | 'name' | 'unit'>(
  ['index', '#|no|no.|nr|nr.|№|order|index|step #|step no'],
  [
    'remarks',
    'note|notes|tip|tips|comment|comments|description|instructions|how to|how to do it|benefit|benefits|focus|' +
      'target|muscles|equipment|weight|load|rpe|intensity|details|purpose|notizen|notas',
  ],
  ['name', 'exercise|step|name|word|words|pose|activity|move|movement|cue|phrase|task|action|phase|stretch'],
  ['unit', 'unit|units']
)
const REPEAT = phrases('repeat|count|x')

const unitIn = (lexemes: Lexeme[]) => {
  const units = lexemes.map((_, at) => readUnit(lexemes, at)?.value)
  // "mm:ss" names a form, and the "s" of "Rep(s)" or "Child's" is no unit.
  return lexemes.some(({ key }) => key === ':' || key === "'")
    ? undefined
    : units.find(unit => typeof unit === 'number')
}

export const readColumn = (cell: string): Column => {
  const lexemes = lex(cell).filter(({ key }) => !/^(\*+|_+|`)$/.test(key))
  const title = cell.replace(/[*`]/g, '').trim()
  const count =
    lexemes.length <= 4 && !TIME(lexemes, 0) ? lexemes.map((_, at) => COUNT_WORD(lexemes, at)).find(Boolean) : undefined
  // "Round" and "Set" number the rows. "Rounds" and "Sets" repeat them.
  if (/^(round|set)$/i.test(title)) return { title, role: 'index' }
  const unitSec = unitIn(lexemes)
  const word = lexemes[0]?.text ?? ''
  if (REST_WORD(lexemes, 0)) return { title, role: 'rest', unitSec, word }
  const named = ROLES(lexemes, 0)
  if (named && named.value !== 'index' && !mentions(TIME, lexemes) && (unitSec === undefined || /\(s\)$/.test(title)))
    return { title, role: named.value }
  if (count?.value && !mentions(TIME, lexemes) && (unitSec === undefined || /\(s\)$/.test(title)))
    return { title, role: 'count', of: count.value }
  if (isExactly(REPEAT, lexemes)) return { title, role: 'count', of: 'times' }
  if (mentions(TIME, lexemes) || unitSec !== undefined || PHASE(lexemes, 0)) {
    return { title, role: 'time', unitSec, word: PHASE(lexemes, 0) ? word : '' }
  }
  return { title, role: named?.next === lexemes.length ? 'index' : 'other' }
}

/** A header names a column of times, and holds no time of its own. */
export const readHeader = (cells: string[]) => {
  const filled = cells.filter(cell => cell.trim())
  if (
    filled.length < 2 ||
    cells.length > 50 ||
    filled.some(cell => cell.length > 40 || lex(cell).some(({ kind }) => kind === 'digits'))
  )
    return
  const columns = cells.map(readColumn)
  return columns.some(({ role }) => role === 'time') ? columns : undefined
}
