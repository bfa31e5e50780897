import { useMutation } from '@tanstack/react-query'

import { folderSchema } from '@/domain/folder'
import { TOO_DEEP } from '@/domain/folder-tree'
import { MAX_FOLDER_LEVELS } from '@/domain/limits'

import { SHOWS_OWN_ERROR, useApi } from '../api'
import { showToast } from '../ds/overlays/toast'
import { useOverlays } from '../ds/overlays/use-overlays'
import type { Path } from './captions'

/** Returns the function that asks for a name and makes a folder at the end of `path`. */
export const useNewFolder = (path: Path) => {
  const { prompt } = useOverlays()
  const { mutateAsync: create } = useMutation(useApi().folders.create.mutationOptions(SHOWS_OWN_ERROR))
  return () =>
    path.length >= MAX_FOLDER_LEVELS
      ? showToast({ message: TOO_DEEP, failure: true })
      : prompt({
          title: 'New folder',
          label: 'Folder name',
          initial: '',
          schema: folderSchema.shape.name,
          confirmLabel: 'Create',
          onSubmit: name => create({ parentId: path.at(-1)?.id ?? null, name }),
        })
}
