import Papa from 'papaparse'

import type { Line } from '../text/lines'
import { readHeader } from './columns'

const DELIMITERS = ['\t', '|', ';', ',', '，', '،']
const MAX_ROW_LINES = 20

const parse = (text: string, delimiter: string) => Papa.parse<string[]>(text, { delimiter, newline: '\n' })

const isRule = (text: string) => /^[\s|:+=,;"-]*$/.test(text)

/** One row, which runs over several lines where a quoted cell has line breaks. */
const readRow = (lines: Line[], at: number, delimiter: string) => {
  const first = lines[at] as Line
  let text = first.text
  for (let last = at; last < Math.min(lines.length, at + MAX_ROW_LINES); text += `\n${lines[++last]?.text ?? ''}`) {
    const { data, errors } = parse(text, delimiter)
    if (errors.length > 0 && errors.every(({ code }) => code === 'MissingQuotes')) continue
    if (errors.length > 0) break
    return { line: { ...first, text, end: first.start + text.length }, cells: data[0] ?? [], next: last + 1 }
  }
  // Not CSV quoting, then: the quotes are part of the words.
  return { line: first, cells: first.text.split(delimiter), next: at + 1 }
}

const readRows = (lines: Line[], from: number, delimiter: string) => {
  const rows: { line: Line; cells: string[] }[] = []
  let next = from
  for (let at = from; at < lines.length;) {
    const row = isRule(lines[at]?.text ?? '') ? undefined : readRow(lines, at, delimiter)
    if (row && (row.cells.length < 2 || readHeader(row.cells))) break
    at = row?.next ?? at + 1
    if (!row) continue
    rows.push(row)
    next = at
  }
  return { rows, next }
}

/** The table whose header is the line at `at`: spreadsheet cells, CSV or Markdown. */
export const readTable = (lines: Line[], at: number) => {
  const { text } = lines[at] as Line
  if (/\d/.test(text)) return
  for (const delimiter of DELIMITERS.filter(mark => text.includes(mark))) {
    const columns = readHeader(parse(text, delimiter).data[0] ?? [])
    const table = columns && readRows(lines, at + 1, delimiter)
    // "Hold, then breathe" above a sentence with a comma is no header.
    const fits = table?.rows.some(({ cells }) =>
      columns?.some(({ role }, index) => role === 'time' && /^[\s*~:]*[^\sa-z]/i.test(cells[index] ?? ''))
    )
    if (columns && table && fits) return { columns, ...table }
  }
}
