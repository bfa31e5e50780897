import { withAsciiDigits } from './text'

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

/** The whole number that a field holds, in any script's digits, or NaN, which every number schema refuses. */
export const readWholeNumber = (typed: string) => {
  const digits = withAsciiDigits(typed).replace(DIRECTION_MARKS, '').trim()
  return /^\d+$/.test(digits) ? Number(digits) : NaN
}
