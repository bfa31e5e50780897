import { formatDuration } from '@/domain/duration'
import { counted } from '@/domain/text'
import type { ApiOutputs } from '@/mobile/api/router'

import { dotted } from '../library/captions'

export type SessionSummary = ApiOutputs['sessions']['list'][number]
export type OpenSession = NonNullable<ApiOutputs['sessions']['get']>

export const sessionCaption = ({ taskCount, gapSec }: Pick<SessionSummary, 'taskCount' | 'gapSec'>) =>
  taskCount === 0
    ? 'No tasks'
    : dotted(counted(taskCount, 'task'), taskCount > 1 && gapSec > 0 && `${formatDuration(gapSec)} gap`)
