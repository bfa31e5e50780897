import { readLine } from '../line/read-line'
import { wordOf } from '../line/words'
import type { Plan } from '../plan'
import { attempt, doubt, fix, replace, Unreadable } from '../problem'
import { ofType } from '../tokens/token'
import { applyCountLines, isDoneOnce, type Item } from './count-lines'
import { hasTime, loneCount, type Entry } from './entry'
import { headingCounts, isHeading, isTimeOnly, needsName, readSection, useAsTitle, withName } from './headings'
import type { Report } from './report'

export type Outline = { report: Report; first: Entry | undefined; title: Entry | undefined }

/** The lines that stand under the one at `at`. */
export const childrenOf = (entries: Entry[], at: number) => {
  const parent = entries[at] as Entry
  const first = entries[at + 1]
  const counted = ofType(parent.tokens, 'count').length > 0
  let to = at + 1
  for (let entry; (entry = entries[to]) && entry.depth > parent.depth; to++) {
    if (parent.style === 'heading' || entry === first) continue
    // A list ends where its markers do, and a counted block at a blank line.
    const isLooseList = entry.style === first?.style && entry.style !== 'plain' && entries[at + 2]?.afterBlank === true
    if (entry.depth < (first?.depth ?? 0) || (counted && entry.afterBlank && !isLooseList)) break
  }
  return entries.slice(at + 1, to)
}

const readLeaf = (entry: Entry, next: Entry | undefined, { report, first }: Outline) => {
  const result = attempt(entry.readRow ?? (() => readLine(entry.tokens)))
  if (!(result instanceof Unreadable)) return result
  const { cause, message, fixes } = result.doubt
  const joins =
    !hasTime(entry) && next && isTimeOnly(next)
      ? [fix('Join the next line', replace({ start: entry.line.end, end: next.tokens[0]?.start ?? 0 }, ' '))]
      : []
  const titles = !hasTime(entry) && entry === first && next ? [useAsTitle(entry)] : []
  report.mark(entry.line, doubt(cause, message, ...joins, ...titles, ...fixes))
  return []
}

/** A count above unmarked lines reaches to the next blank line, unless that takes in more than it may mean. */
const isLooseCount = (entry: Entry, children: Entry[]) =>
  loneCount(entry) !== undefined &&
  entry.style !== 'heading' &&
  children[0]?.depth === entry.depth + 1 &&
  children[0].style === 'plain'

const readItem = (entry: Entry, children: Entry[], outline: Outline): Plan[] => {
  const [child, ...rest] = children as [Entry, ...Entry[]]
  const isTitle = entry === outline.title
  const names = !isTitle && !hasTime(entry) && wordOf(entry.tokens) !== '' && needsName(child)
  const plans = readOutline(names ? [withName(child, entry), ...rest] : children, outline)
  const last = children.at(-1) as Entry
  if (headingCounts(entry).length > 0 && last.style === 'plain' && last !== child && isDoneOnce(last)) {
    outline.report.mark(
      last.line,
      doubt(
        'unclear-count',
        'It is unclear whether the count above repeats this line too. Give it a heading of its own.'
      )
    )
  }
  const role = isTitle ? 'title' : names ? 'name' : entry === outline.first ? 'first' : 'section'
  return readSection({ entry, child, plans, role }, outline.report)
}

/** Reads lines by how they stand under each other: headings over sections, counts over blocks. */
export const readOutline = (entries: Entry[], outline: Outline): Plan[] => {
  const items: Item[] = []
  for (let at = 0; at < entries.length; at++) {
    const entry = entries[at] as Entry
    const below = childrenOf(entries, at)
    const children = isLooseCount(entry, below) ? [] : below
    const item = { entry, afterBlank: entry.afterBlank, end: entry.line.end, apart: false }
    const whole = { ...item, end: children.at(-1)?.line.end ?? item.end }
    if (isHeading(entry, children)) {
      items.push({ ...whole, apart: true, plans: readItem(entry, children, outline) })
      at += children.length
    } else if (entry === outline.title) {
      continue
    } else if (hasTime(entry) && entry.style !== 'plain' && children.length > 0) {
      // A count under a step repeats that step alone.
      items.push({ ...whole, plans: readOutline([{ ...entry, depth: Infinity }, ...children], outline) })
      at += children.length
    } else {
      items.push({ ...item, plans: loneCount(entry) ? [] : readLeaf(entry, entries[at + 1], outline) })
    }
  }
  return applyCountLines(items, outline.report)
}
