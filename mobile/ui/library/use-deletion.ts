import { useMutation } from '@tanstack/react-query'

import { DELETED_KEPT_DAYS } from '@/domain/limits'
import type { ApiInputs, ApiOutputs } from '@/mobile/api/router'

import { useApi, useApiClient } from '../api'
import { showToast } from '../ds/overlays/toast'
import { useOverlays } from '../ds/overlays/use-overlays'
import { countedKinds, describeItems, listed, quoted } from './captions'

type Target = ApiInputs['deletions']['delete'][number] & { name: string }

const consequences = (
  targets: Target[],
  { folderCount, taskCount, sessionNames }: ApiOutputs['deletions']['preview']
) => {
  const inside = countedKinds({ folder: folderCount, task: taskCount })
  const leaving = targets.length === 1 && taskCount === 0 ? 'It' : 'Tasks'
  const sessions = `${sessionNames.length > 1 ? 'sessions' : 'session'} ${listed(sessionNames.map(quoted))}`
  return [
    inside && `This also deletes the ${inside} inside.`,
    sessionNames.length > 0 && `${leaving} will be removed from the ${sessions}.`,
    `You can restore from Recently deleted for ${DELETED_KEPT_DAYS} days.`,
  ]
    .filter(Boolean)
    .join('\n\n')
}

/** Returns the function that asks, deletes and offers to undo. A screen that shows a target leaves in `onConfirmed`. */
export const useDeletion = () => {
  const api = useApi()
  const client = useApiClient()
  const { confirm } = useOverlays()
  const { mutateAsync: remove } = useMutation(api.deletions.delete.mutationOptions())
  const { mutate: restore } = useMutation(api.deletions.restore.mutationOptions())

  const askAndDelete = async (targets: Target[], onConfirmed?: () => void) => {
    const what = describeItems(targets)
    const message = consequences(targets, await client.deletions.preview.query(targets))
    if (!(await confirm({ title: `Delete ${what}?`, message, confirmLabel: 'Delete', danger: true }))) return
    onConfirmed?.()
    const deletedAt = await remove(targets)
    showToast({ message: `Deleted ${what}`, action: { label: 'Undo', onPress: () => restore(deletedAt) } })
  }

  return (targets: Target[], onConfirmed?: () => void) =>
    void askAndDelete(targets, onConfirmed).catch((error: unknown) =>
      showToast({ message: (error as Error).message, failure: true })
    )
}
