import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useRef } from 'react'

import type { ApiOutputs } from '@/mobile/api/router'

import { useApi, useApiClient } from '../api'

export type AccountState = ApiOutputs['account']['state']

/** Undefined for the moment that the first read takes. */
export const useAccount = () => useQuery(useApi().account.state.queryOptions()).data

/** Runs an action that needs an account. Signed out, it asks for sign-in first and carries on when the user returns. */
export const useWithAccount = (account: AccountState) => {
  const navigation = useNavigation()
  const client = useApiClient()
  const interrupted = useRef<(() => void) | null>(null)
  useFocusEffect(
    useCallback(() => {
      const action = interrupted.current
      interrupted.current = null
      if (action) void client.account.state.query().then(({ email }) => email !== null && action())
    }, [client])
  )
  return (action: () => void) => {
    if (account.email !== null) return action()
    interrupted.current = action
    navigation.navigate('Account')
  }
}
