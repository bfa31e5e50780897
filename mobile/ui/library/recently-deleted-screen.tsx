import { useMutation, useQuery } from '@tanstack/react-query'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'

import { DELETED_KEPT_DAYS } from '@/domain/limits'
import { counted } from '@/domain/text'
import { space } from '@/mobile/theme/tokens'

import { useApi } from '../api'
import { BareButton } from '../ds/buttons/buttons'
import { EmptyState } from '../ds/layout/empty-state'
import { InnerScreen } from '../ds/layout/screens'
import { LongList } from '../ds/lists/long-list'
import { showToast } from '../ds/overlays/toast'
import { RowCard } from '../ds/surfaces/row-card'
import type { RouteProps } from '../navigation/routes'
import { countedKinds, dotted, listed } from './captions'

const NAMES_SHOWN = 2

const titleOf = (names: string[]) =>
  listed(
    names.length > NAMES_SHOWN + 1 ? [...names.slice(0, NAMES_SHOWN), `${names.length - NAMES_SHOWN} more`] : names
  )

export const RecentlyDeletedScreen = ({ navigation }: RouteProps<'RecentlyDeleted'>) => {
  const api = useApi()
  const { data: deletions } = useQuery(api.deletions.list.queryOptions())
  const { mutate: restore } = useMutation(api.deletions.restore.mutationOptions())
  return (
    <InnerScreen title="Recently deleted" onBack={() => navigation.goBack()}>
      {deletions?.length === 0 ? (
        <EmptyState
          icon={ArchiveRestore}
          title="Nothing deleted"
          message={`Folders, tasks and sessions that you delete wait here for ${DELETED_KEPT_DAYS} days.`}
        />
      ) : (
        <LongList
          data={deletions}
          keyExtractor={deletion => deletion.deletedAt}
          renderItem={({ item: { deletedAt, names, counts, daysLeft } }) => {
            const title = titleOf(names)
            const onSuccess = () => showToast({ message: `Restored ${title}` })
            return (
              <RowCard
                title={title}
                caption={dotted(countedKinds(counts), `${counted(daysLeft, 'day')} left`)}
                after={
                  <BareButton
                    label="Restore"
                    aria-label={`Restore ${title}`}
                    onPress={() => restore(deletedAt, { onSuccess })}
                    style={{ marginHorizontal: space[16] }}
                  />
                }
              />
            )
          }}
        />
      )}
    </InnerScreen>
  )
}
