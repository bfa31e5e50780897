import { gluedAt, type Lexeme } from '../text/lexemes'
import { phraseBook, phrases, type Match } from '../text/phrases'

/** `decimals` are the digits after the mark, which decide whether "1,000" or "1.30" can be trusted. */
export type Amount = Match<number> & { spelled: boolean; decimals: string }

const counting = (words: string, first: number, step: number) =>
  words.split(' ').map((word, index): [number, string] => [first + index * step, word])

const SMALL = phraseBook(
  ...counting(
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    0,
    1
  )
)
const TENS = phraseBook(...counting('twenty thirty forty|fourty fifty sixty seventy eighty ninety', 20, 10))
const SCALE = phraseBook([100, 'hundred'], [1000, 'thousand'])
const HAN_DIGIT = phraseBook(...counting('一 二|两|兩 三 四 五 六 七 八 九', 1, 1))
const HAN_SCALE = phraseBook([10, '十'], [100, '百'], [1000, '千'])

const FRACTION = phraseBook(
  [1 / 2, '½|1/2|half|half a|half an|half of a|half of an|a half|one half|半'],
  [1 / 4, '¼|1/4|quarter of a|quarter of an|a quarter of a|a quarter of an|a quarter|one quarter of an|quarter'],
  [3 / 4, '¾|3/4|three quarters of a|three quarters of an|three-quarters of a|three-quarters of an|three quarters'],
  [1 / 3, '⅓'],
  [2 / 3, '⅔']
)
const ARTICLE = phrases('a|an')

const belowHundred = (lexemes: Lexeme[], at: number) => {
  const tens = TENS(lexemes, at)
  if (!tens) return SMALL(lexemes, at)
  const ones = SMALL(lexemes, tens.next + (gluedAt(lexemes, tens.next)?.key === '-' ? 1 : 0))
  return ones && ones.value < 10 ? { value: tens.value + ones.value, next: ones.next } : tens
}

const englishWhole = (lexemes: Lexeme[], at: number, below = Infinity): Match<number> | undefined => {
  const head = belowHundred(lexemes, at)
  const scale = SCALE(lexemes, (head ?? ARTICLE(lexemes, at))?.next ?? at)
  if (!scale || scale.value >= below) return head
  const rest = englishWhole(lexemes, scale.next + (lexemes[scale.next]?.key === 'and' ? 1 : 0), scale.value)
  return { value: (head?.value ?? 1) * scale.value + (rest?.value ?? 0), next: rest?.next ?? scale.next }
}

const english = (lexemes: Lexeme[], at: number) => {
  const whole = englishWhole(lexemes, at)
  const tenths = whole && lexemes[whole.next]?.key === 'point' ? SMALL(lexemes, whole.next + 1) : undefined
  return whole && tenths && tenths.value < 10 ? { value: whole.value + tenths.value / 10, next: tenths.next } : whole
}

const han = (lexemes: Lexeme[], at: number, below = Infinity): Match<number> | undefined => {
  const digit = HAN_DIGIT(lexemes, at)
  const scale = HAN_SCALE(lexemes, digit?.next ?? at)
  if (!scale || scale.value >= below) return digit
  const rest = han(lexemes, scale.next + (lexemes[scale.next]?.key === '零' ? 1 : 0), scale.value)
  return { value: (digit?.value ?? 1) * scale.value + (rest?.value ?? 0), next: rest?.next ?? scale.next }
}

const written = (lexemes: Lexeme[], at: number): Amount | undefined => {
  const first = lexemes[at]
  const whole = first?.kind === 'digits' ? first.key : ''
  const markAt = whole ? at + 1 : at
  const mark = lexemes[markAt]
  const digits = gluedAt(lexemes, markAt + 1)
  const marked = whole
    ? /^[.,٫．٬]$/.test(mark?.text ?? '') && !mark?.spaced
    : mark?.text === '.' && (mark.spaced || at === 0)
  if (marked && digits?.kind === 'digits') {
    return { value: Number(`${whole}.${digits.key}`), next: markAt + 2, spelled: false, decimals: digits.key }
  }
  return whole ? { value: Number(whole), next: at + 1, spelled: false, decimals: '' } : undefined
}

/** Digits of any script, or an English or Han numeral. */
export const readNumber = (lexemes: Lexeme[], at: number): Amount | undefined => {
  const spelled = english(lexemes, at) ?? han(lexemes, at)
  return spelled ? { ...spelled, spelled: true, decimals: '' } : written(lexemes, at)
}

/** What may stand before a unit: a number, a fraction, both ("two and a half"), or "a". */
export const readAmount = (lexemes: Lexeme[], at: number): Amount | undefined => {
  const alone = FRACTION(lexemes, at)
  if (alone) return { ...alone, spelled: lexemes[at]?.kind === 'letters', decimals: '' }
  const number = readNumber(lexemes, at)
  if (!number) return ARTICLE(lexemes, at) && { value: 1, next: at + 1, spelled: true, decimals: '' }
  const joined = ['and', '&'].includes(lexemes[number.next]?.key ?? '')
  const fraction = FRACTION(lexemes, number.next + (joined ? 1 : 0))
  return fraction ? { ...number, value: number.value + fraction.value, next: fraction.next } : number
}
