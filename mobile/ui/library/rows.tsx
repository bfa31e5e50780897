import Folder from 'lucide-react-native/icons/folder'

import { formatDuration } from '@/domain/duration'

import { RowCard, type RowCardProps } from '../ds/surfaces/row-card'
import { folderCaption, taskCaption, type FolderSummary, type TaskSummary } from './captions'

type Extras = Omit<RowCardProps, 'title'>

export const FolderRow = ({ folder, ...extras }: Extras & { folder: FolderSummary }) => (
  <RowCard title={folder.name} caption={folderCaption(folder)} icon={Folder} {...extras} />
)

export const TaskRow = ({ task, ...extras }: Extras & { task: TaskSummary }) => (
  <RowCard title={task.title} caption={taskCaption(task)} value={formatDuration(task.totalSec)} edged {...extras} />
)
