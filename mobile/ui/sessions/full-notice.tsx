import { useMutation } from '@tanstack/react-query'

import { useApi } from '../api'
import { LinedButton } from '../ds/buttons/buttons'
import { useOverlays } from '../ds/overlays/use-overlays'
import { Card } from '../ds/surfaces/card'
import { Body } from '../ds/typography/text'
import type { OpenSession } from './captions'

/** The places kept for deleted tasks show only here, once they stand in the way. */
export const FullNotice = ({ session }: { session: OpenSession }) => {
  const { confirm } = useOverlays()
  const { mutate: drop } = useMutation(useApi().sessions.dropHiddenItems.mutationOptions())
  if (session.whyFull === null) return null

  const askAndDrop = async () => {
    const message = 'If you restore those tasks, they will not return to this session.'
    if (await confirm({ title: 'Free kept places?', message, confirmLabel: 'Free' })) drop(session.id)
  }

  return (
    <Card>
      <Body>{session.whyFull}</Body>
      {session.hiddenCount > 0 && <LinedButton label="Free kept places" onPress={() => void askAndDrop()} />}
    </Card>
  )
}
