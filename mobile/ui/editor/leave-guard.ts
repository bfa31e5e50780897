import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { RefObject } from 'react'
import { useWatch } from 'react-hook-form'

import { useOverlays } from '../ds/overlays/use-overlays'
import type { Editor } from './editor'

type LeaveGuardProps = { editor: Editor; hasUnusedText: boolean; saved: RefObject<boolean> }

/** Asks before any way out that would lose changes. A component, so that the first change draws nothing else again. */
export const LeaveGuard = ({ editor, hasUnusedText, saved }: LeaveGuardProps) => {
  const navigation = useNavigation()
  const { confirm } = useOverlays()
  const changed = useWatch({ control: editor.form.control, compute: editor.isChanged })

  usePreventRemove(changed || hasUnusedText, ({ data: { action } }) => {
    if (saved.current) return navigation.dispatch(action)
    void confirm({
      title: 'Discard your changes?',
      message: 'What you changed here has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      danger: true,
    }).then(discard => discard && navigation.dispatch(action))
  })
  return null
}
