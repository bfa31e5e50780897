import Trash from 'lucide-react-native/icons/trash'

import { DELETED_KEPT_DAYS } from '@/domain/limits'

import { EmptyState } from '../ds/layout/empty-state'

export const TaskGone = () => (
  <EmptyState
    icon={Trash}
    title="This task was deleted"
    message={`You can restore it from Recently deleted, in the Library, for ${DELETED_KEPT_DAYS} days.`}
  />
)
