import { useSuspenseQuery } from '@tanstack/react-query'
import { createTRPCContext } from '@trpc/tanstack-react-query'

import type { ApiRouter } from '@/mobile/api/router'

export const {
  TRPCProvider: ApiProvider,
  useTRPC: useApi,
  useTRPCClient: useApiClient,
} = createTRPCContext<ApiRouter>()

/** Loaded before the first screen, so this never suspends. */
export const useSettings = () => useSuspenseQuery(useApi().settings.get.queryOptions()).data

/** Mutation options for a form that shows a failure itself, beside what was typed. Other failures get a toast. */
export const SHOWS_OWN_ERROR = { meta: { showsOwnError: true } }
