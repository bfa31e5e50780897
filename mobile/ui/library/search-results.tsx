import { keepPreviousData, useQuery } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'
import { StyleSheet } from 'react-native'

import { space } from '@/mobile/theme/tokens'

import { useApi } from '../api'
import { EmptyState } from '../ds/layout/empty-state'
import { Caption } from '../ds/typography/text'
import { dotted, pathCaption, type Path, type TaskSummary } from './captions'
import { LibraryList } from './library-list'
import { FolderRow, TaskRow } from './rows'

type SearchResultsProps = { query: string; onFolder: (path: Path) => void; onTask: (task: TaskSummary) => void }

export const SearchResults = ({ query, onFolder, onTask }: SearchResultsProps) => {
  const { data: hits } = useQuery(
    useApi().items.search.queryOptions(query, { placeholderData: keepPreviousData, gcTime: 0 })
  )
  if (!hits) return null
  if (hits.folders.length + hits.tasks.length === 0) {
    return <EmptyState icon={SearchX} title="No matches" message="Try fewer words, or part of a word." />
  }
  return (
    <LibraryList
      folders={hits.folders}
      tasks={hits.tasks}
      renderFolder={folder => (
        <FolderRow
          folder={folder}
          caption={pathCaption(folder.path)}
          onPress={() => onFolder([...folder.path, folder])}
        />
      )}
      renderTask={task => (
        <TaskRow
          task={task}
          caption={dotted(pathCaption(task.path), !task.inTitle && 'in its steps')}
          onPress={() => onTask(task)}
        />
      )}
      end={
        hits.hasMore ? <Caption style={styles.more}>There are more. Add a word to narrow the search.</Caption> : null
      }
    />
  )
}

const styles = StyleSheet.create({ more: { marginTop: space[12], textAlign: 'center' } })
