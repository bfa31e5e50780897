import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'

import { useApi } from '../api'
import { ButtonRow } from '../ds/buttons/button-row'
import { BareButton, FilledButton, LinedButton } from '../ds/buttons/buttons'
import { SectionLabel } from '../ds/layout/section-label'
import { showToast } from '../ds/overlays/toast'
import { SyncCard } from './sync-card'
import { useAccount, useWithAccount, type AccountState } from './use-account'

const AccountActions = ({ account }: { account: AccountState }) => {
  const api = useApi()
  const navigation = useNavigation()
  const withAccount = useWithAccount(account)
  const syncNow = useMutation(api.account.syncNow.mutationOptions())
  const restore = useMutation(
    api.account.restorePurchases.mutationOptions({
      onSuccess: () => showToast({ message: 'Premium is active.' }),
    })
  )
  const disabled = !account.hasServer

  // Without premium the sync still asks the server, which may know of a purchase made elsewhere.
  const sync = () => {
    syncNow.mutate()
    if (!account.isPremium) navigation.navigate('Paywall')
  }

  return (
    <>
      <ButtonRow>
        <LinedButton
          label={account.email === null ? 'Sign in' : 'Account'}
          disabled={disabled}
          onPress={() => navigation.navigate('Account')}
        />
        <LinedButton label="Sync now" disabled={disabled} onPress={sync} />
      </ButtonRow>
      {!account.isPremium && (
        <FilledButton label="Upgrade" disabled={disabled} onPress={() => navigation.navigate('Paywall')} />
      )}
      <BareButton
        label="Restore purchases"
        disabled={disabled || restore.isPending}
        onPress={() => withAccount(restore.mutate)}
      />
    </>
  )
}

export const AccountSection = () => {
  const account = useAccount()
  return (
    <>
      <SectionLabel label="Account" />
      {account && <SyncCard account={account} />}
      {account && <AccountActions account={account} />}
    </>
  )
}
