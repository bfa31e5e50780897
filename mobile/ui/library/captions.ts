import { groupBy } from '@/domain/collections'
import { formatDuration } from '@/domain/duration'
import { counted, isolated } from '@/domain/text'
import type { ApiOutputs } from '@/mobile/api/router'

export type Listing = NonNullable<ApiOutputs['folders']['list']>
export type FolderSummary = Listing['folders'][number]
export type TaskSummary = Listing['tasks'][number]
export type Path = Listing['path']

export const dotted = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ')

export const taskCaption = (task: Pick<TaskSummary, 'kind' | 'stepCount' | 'repeats' | 'loopMode' | 'loopCount'>) =>
  dotted(
    task.kind === 'single' ? 'Single' : 'Multi',
    task.kind === 'multi' && counted(task.stepCount, 'step'),
    task.repeats > 1 && `×${task.repeats}`,
    task.loopMode === 'count' && counted(task.loopCount, 'cycle'),
    task.loopMode === 'infinite' && 'loops until stopped'
  )

export const folderCaption = ({ folderCount, taskCount, totalSec }: FolderSummary) =>
  dotted(
    folderCount > 0 && counted(folderCount, 'folder'),
    taskCount > 0 && counted(taskCount, 'task'),
    taskCount > 0 && formatDuration(totalSec)
  ) || 'Empty'

export const pathCaption = (path: Path) => ['Library', ...path.map(folder => isolated(folder.name))].join(' › ')

export const quoted = (name: string) => `“${isolated(name)}”`

/** "a", "a and b", "a, b and c". */
export const listed = (parts: string[]) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.slice(-1).join()}` : parts.join()

/** "2 folders and 5 tasks", leaving out what there is none of. */
export const countedKinds = (counts: Record<string, number>) =>
  listed(Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : [])))

/** One item by its name, several by their counts. */
export const describeItems = (items: { kind: string; name: string }[]) =>
  items.length === 1
    ? listed(items.map(item => quoted(item.name)))
    : listed([...groupBy(items, item => item.kind)].map(([kind, ofKind]) => counted(ofKind.length, kind)))
