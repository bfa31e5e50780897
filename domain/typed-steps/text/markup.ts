import { gluedAt, lex, type Lexeme } from './lexemes'
import type { Line } from './lines'
import { phrases } from './phrases'

export type Marked = {
  /** Without list markers and emphasis. */
  lexemes: Lexeme[]
  /** `label` is a line that is all bold or ends in a colon. */
  style: 'heading' | 'label' | 'plain' | 'picture' | 'number' | 'bullet'
  numbered: boolean
  /** Greater for a line that stands under another. */
  depth: number
}

const BULLETS = new Set('- * + • ◦ ‣ ⁃ · ・ ∙ > → ¤ §'.split(' '))
// Arrows, shapes, dingbats, circled numbers, emoji, keycaps, and the private characters of Word's bullets.
const PICTURE = /^[\u2190-\u2bff\ue000-\uf8ff\ud83c-\ud83e]|\u20e3/
const CHECKBOX = phrases('[ ]|[x]|[✓]|[✔]')
const EMPHASIS = new Set(['**', '__', '`'])
const NUMBER_ENDS = new Set(['.', ')', '、', '-', ':'])
const STEP_LABEL = phrases('step|schritt|paso|étape|passo|шаг')

/** Drops `**`, backticks and paired `*` or `_`, keeping the spaces around them. */
export const withoutEmphasis = (lexemes: Lexeme[]) => {
  const marks = new Set(lexemes.filter(({ key }) => EMPHASIS.has(key)))
  let opener: Lexeme | undefined
  lexemes.forEach((lexeme, at) => {
    if (lexeme.key !== '*' && lexeme.key !== '_') return
    if (opener?.key === lexeme.key && !lexeme.spaced && gluedAt(lexemes, at + 1)?.kind !== 'digits') {
      marks.add(opener).add(lexeme)
      opener = undefined
    } else if ((lexeme.spaced || lexemes[at - 1]?.kind !== 'digits') && gluedAt(lexemes, at + 1)) opener = lexeme
  })
  let spaced = false
  return lexemes.flatMap(lexeme => {
    spaced ||= lexeme.spaced
    if (marks.has(lexeme)) return []
    const kept = { ...lexeme, spaced }
    spaced = false
    return kept
  })
}

/** The length of `1.`, `1)`, `(1)`, `a)` or `Step 1:` at `at`. `1 -` and `1:` count only in a numbered run. */
const numberingLength = (lexemes: Lexeme[], at: number, place: number) => {
  const opening = lexemes[at]?.key === '(' || lexemes[at]?.key === '#' || STEP_LABEL(lexemes, at) ? 1 : 0
  const [number, end, after] = lexemes.slice(at + opening, at + opening + 3)
  if (!number || !end || !after) return 0
  if (number.kind !== 'digits')
    return /^[a-h]$/.test(number.text) && /^[.)]$/.test(end.key) && after.spaced ? opening + 2 : 0
  const ending = NUMBER_ENDS.has(end.text) ? end.text : end.key
  if (!NUMBER_ENDS.has(ending) || number.key.length > 3) return 0
  const labelled = opening === 1 && lexemes[at]?.key !== '('
  // "1.5 min", "1-minute" and "1 - 2 min" start with a time.
  if (after.kind === 'digits' && (after.spaced ? ending === '-' && !labelled : !'、)'.includes(ending))) return 0
  if (ending === '-' && !after.spaced) return 0
  return !'-:'.includes(ending) || labelled || Number(number.key) === place ? opening + 2 : 0
}

const markerLength = (lexemes: Lexeme[], at: number, place: number, hasWords: boolean) => {
  const { key = '', text = '' } = lexemes[at] ?? {}
  const checkbox = CHECKBOX(lexemes, at)
  if (checkbox) return checkbox.next - at
  // A picture with no words after it is the step's word.
  return BULLETS.has(key) || (hasWords && PICTURE.test(text)) ? 1 : numberingLength(lexemes, at, place)
}

const isAllBold = (lexemes: Lexeme[]) => {
  const words = lexemes.filter(({ kind, key }) => kind !== 'symbol' || key === '**' || key === '__')
  const marks = words.filter(({ kind }) => kind === 'symbol')
  return marks.length === 2 && words[0] === marks[0] && words.at(-1) === marks[1]
}

// Markdown headings take the depths from 1 to 6.
const DEPTHS = { label: 10, plain: 11, picture: 12, number: 13, bullet: 14, indent: 5 }

const kindOf = (markers: Lexeme[], bold: boolean, lexemes: Lexeme[]) => {
  const bulleted = BULLETS.has(markers[0]?.key ?? '') || CHECKBOX(markers, 0)
  if (bulleted) return 'bullet'
  const pictured = markers.every(({ text }) => PICTURE.test(text))
  if (bold || (pictured && lexemes.at(-1)?.key === ':')) return pictured ? 'label' : 'number'
  return markers.length === 0 ? 'plain' : pictured ? 'picture' : 'number'
}

/** `place` is the number that this line would have in a numbered list. */
export const readMarkup = (line: Line, place: number): Marked => {
  const typed = lex(line.text, line.start)
  const all = withoutEmphasis(typed)
  let at = all.findIndex(({ key }) => key !== '#')
  const level = all[at]?.spaced || all[at]?.kind === 'letters' ? at : 0
  at = level
  const hasWords = all.some(({ kind, key }) => kind === 'letters' && !/^(s|secs?|seconds|min|minutes)$/.test(key))
  for (let length; (length = markerLength(all, at, place, hasWords));) at += length
  const lexemes = all.slice(at)
  const markers = all.slice(level, at)
  const numbered = markers.some(({ kind }) => kind === 'digits')
  if (level > 0) return { lexemes, numbered, style: 'heading', depth: Math.min(level, 6) }

  const style = kindOf(markers, isAllBold(typed), lexemes)
  const indent = (/^[ \t\u00a0\u3000]*/.exec(line.text)?.[0] ?? '').replace(/[\t\u3000]/g, '    ').length
  // One stray space is no indent.
  return { lexemes, numbered, style, depth: DEPTHS[style] + DEPTHS.indent * Math.floor(indent / 2) }
}
