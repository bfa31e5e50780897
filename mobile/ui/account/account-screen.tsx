import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'

import { useApi } from '../api'
import { DangerButton, LinedButton } from '../ds/buttons/buttons'
import { InnerScreen, Page } from '../ds/layout/screens'
import { ScrollBody } from '../ds/layout/scroll-body'
import { showToast } from '../ds/overlays/toast'
import { useOverlays } from '../ds/overlays/use-overlays'
import { Caption } from '../ds/typography/text'
import type { RouteProps } from '../navigation/routes'
import { DeleteAccountDialog } from './delete-account-dialog'
import { SignInForm } from './sign-in-form'
import { SyncCard } from './sync-card'
import { useAccount, type AccountState } from './use-account'

type ViewProps = { account: AccountState; onDone: () => void }

const SignedInView = ({ account, onDone }: ViewProps) => {
  const overlays = useOverlays()
  const logOut = useMutation(
    useApi().account.logOut.mutationOptions({ onSuccess: () => showToast({ message: 'Signed out.' }) })
  )
  return (
    <InnerScreen title="Account" onBack={onDone}>
      <ScrollBody>
        <SyncCard account={account} />
        <LinedButton label="Sign out" onPress={logOut.mutate} />
        <Caption>Signing out stops sync. Your library, and any change not yet synced, stays on this device.</Caption>
        <DangerButton
          label="Delete account"
          onPress={() =>
            void overlays.present('Delete your account?', close => <DeleteAccountDialog onClose={close} />)
          }
        />
      </ScrollBody>
    </InnerScreen>
  )
}

/** Keeps the view that it opened with, and closes once the user has signed in or out. */
const OpenedView = ({ account, onDone }: ViewProps) => {
  const [openedAs] = useState(account.email)
  const isDone = account.email !== openedAs
  useEffect(() => {
    if (isDone) onDone()
  }, [isDone, onDone])
  const View = openedAs === null ? SignInForm : SignedInView
  return <View account={account} onDone={onDone} />
}

export const AccountScreen = ({ navigation }: RouteProps<'Account'>) => {
  const account = useAccount()
  const close = useCallback(() => navigation.goBack(), [navigation])
  return account ? <OpenedView account={account} onDone={close} /> : <Page />
}
