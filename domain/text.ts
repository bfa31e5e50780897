const DIGIT = /\p{Nd}/u
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu

// Unicode lays out each script's digits from zero to nine in a row.
const digitValue = (digit: string) => {
  const codePoint = digit.codePointAt(0) as number
  let zero = codePoint
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--
  return (codePoint - zero) % 10
}

export const withAsciiDigits = (text: string) => text.replace(FOREIGN_DIGITS, digit => String(digitValue(digit)))

/** Code points, so that an emoji counts once. */
export const characterCount = (text: string) => Array.from(text).length

/** Adds `suffix`, shortening `base` so that the whole fits `maxLength`. */
export const withSuffix = (base: string, suffix: string, maxLength: number) =>
  Array.from(base)
    .slice(0, maxLength - characterCount(suffix))
    .join('')
    .trimEnd() + suffix

/** `base` where it is free, else "base (2)" with the lowest free number. */
export const freeName = (base: string, taken: ReadonlySet<string>, maxLength: number) => {
  let name = base
  for (let number = 2; taken.has(name); number++) name = withSuffix(base, ` (${number})`, maxLength)
  return name
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

/** Sets the user's words into one of the app's sentences, which right-to-left words would otherwise turn around. */
export const isolated = (words: string) => (RIGHT_TO_LEFT.test(words) ? `\u200e\u2068${words}\u2069\u200e` : words)
