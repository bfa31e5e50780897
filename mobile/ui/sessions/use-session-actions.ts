import { useMutation } from '@tanstack/react-query'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'

import { sessionSchema } from '@/domain/session'

import { SHOWS_OWN_ERROR, useApi } from '../api'
import { useOverlays } from '../ds/overlays/use-overlays'
import { useDeletion } from '../library/use-deletion'

const NAME = { label: 'Session name', schema: sessionSchema.shape.name }

export const useSessionActions = () => {
  const api = useApi()
  const { prompt, menu } = useOverlays()
  const askToDelete = useDeletion()
  const { mutateAsync: create } = useMutation(api.sessions.create.mutationOptions(SHOWS_OWN_ERROR))
  const { mutateAsync: rename } = useMutation(api.sessions.rename.mutationOptions(SHOWS_OWN_ERROR))

  const askToCreate = (taskIds: string[], onCreated: (session: { id: string; name: string }) => void) =>
    prompt({
      ...NAME,
      title: 'New session',
      initial: '',
      confirmLabel: 'Create',
      onSubmit: async name => onCreated({ id: await create({ name, taskIds }), name }),
    })

  const showMenu = ({ id, name }: { id: string; name: string }, onDeleting?: () => void) => {
    const askToRename = () =>
      prompt({
        ...NAME,
        title: 'Rename session',
        initial: name,
        confirmLabel: 'Rename',
        onSubmit: newName => rename({ id, name: newName }),
      })
    const remove = () => askToDelete([{ kind: 'session', id, name }], onDeleting)
    menu(name, [
      { label: 'Rename', icon: Pencil, onPress: askToRename },
      { label: 'Delete', icon: Trash, danger: true, onPress: remove },
    ])
  }

  return { askToCreate, showMenu }
}
