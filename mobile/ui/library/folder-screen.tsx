import { useQuery } from '@tanstack/react-query'
import FolderX from 'lucide-react-native/icons/folder-x'

import { useApi } from '../api'
import { FilledButton } from '../ds/buttons/buttons'
import { EmptyState } from '../ds/layout/empty-state'
import { Page } from '../ds/layout/screens'
import type { FolderRouteProps } from '../navigation/routes'
import { FolderView } from './folder-view'

export const FolderScreen = ({ route, navigation }: FolderRouteProps) => {
  const { data: listing } = useQuery(useApi().folders.list.queryOptions(route.params.id))
  if (listing === undefined) return <Page />
  if (listing !== null) return <FolderView listing={listing} navigation={navigation} />
  return (
    <Page>
      <EmptyState icon={FolderX} title="This folder was deleted" message="Recently deleted can bring it back.">
        <FilledButton label="Go to Library" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Page>
  )
}
