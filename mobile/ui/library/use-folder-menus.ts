import { useNavigation } from '@react-navigation/native'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Download from 'lucide-react-native/icons/download'
import ListChecks from 'lucide-react-native/icons/list-checks'

import { useOverlays } from '../ds/overlays/use-overlays'
import type { NamedItem } from '../navigation/routes'
import type { Listing } from './captions'
import { useItemActions } from './use-item-actions'
import type { Selection } from './use-selection'

/** The sheets of a folder's screen: its own, and each row's. */
export const useFolderMenus = ({ path, folders, tasks }: Listing, selection: Selection) => {
  const navigation = useNavigation()
  const { menu } = useOverlays()
  const actions = useItemActions()
  const folder = path.at(-1)
  const folderId = folder?.id ?? null

  const arranging = (...firstIds: string[]) => [
    ...(folders.length > 1 || tasks.length > 1
      ? [{ label: 'Reorder', icon: ArrowUpDown, onPress: () => navigation.navigate('Reorder', { folderId }) }]
      : []),
    ...(folders.length + tasks.length > 0
      ? [{ label: 'Select', icon: ListChecks, onPress: () => selection.start(...firstIds) }]
      : []),
  ]

  return {
    showForFolder: () =>
      menu(folder?.name ?? 'Library', [
        ...(folder ? [actions.rename({ kind: 'folder', ...folder })] : []),
        ...arranging(),
        { label: 'Import modules', icon: Download, onPress: () => navigation.navigate('ImportModules') },
        { label: 'Recently deleted', icon: ArchiveRestore, onPress: () => navigation.navigate('RecentlyDeleted') },
      ]),
    showForRow: (item: NamedItem) =>
      menu(item.name, [
        actions.rename(item),
        actions.move(item, folderId),
        actions.duplicate(item),
        ...arranging(item.id),
        actions.remove(item),
      ]),
  }
}
