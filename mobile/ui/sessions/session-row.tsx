import { formatDuration } from '@/domain/duration'

import { RowCard, type RowCardProps } from '../ds/surfaces/row-card'
import { sessionCaption, type SessionSummary } from './captions'

export const SessionRow = ({ session, ...extras }: Omit<RowCardProps, 'title'> & { session: SessionSummary }) => (
  <RowCard
    title={session.name}
    caption={sessionCaption(session)}
    value={formatDuration(session.totalSec)}
    {...extras}
  />
)
