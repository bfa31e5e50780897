import { readTypedSteps } from '../read-typed-steps'

/** Text as people write it, and its reading in the form of `summary`. The readings are model-labelled. */
export type Case = [text: string, reading: string]

/** `[Title] word=seconds*repeats | … ×task repeats`, or `line:cause` for each problem. */
export const summary = (text: string) => {
  const { title, steps, repeats, problems } = readTypedSteps(text)
  if (problems.length > 0) return problems.map(({ line, cause }) => `${line}:${cause}`).join(' ')
  const list = steps.map(step => `${step.word}=${step.durationSec}${step.repeats > 1 ? `*${step.repeats}` : ''}`)
  return `${title === null ? '' : `[${title}] `}${list.join(' | ')}${repeats > 1 ? ` ×${repeats}` : ''}`
}
