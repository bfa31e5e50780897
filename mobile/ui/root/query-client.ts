import { MutationCache, QueryClient } from '@tanstack/react-query'

import { showToast } from '../ds/overlays/toast'

/** The one place where screens learn of a change. Resolves once those on show have the new data. */
export const refreshScreens = (client: QueryClient) => {
  // A screen that opens later must not start from what was true before.
  client.removeQueries({ type: 'inactive' })
  return client.invalidateQueries()
}

export const createQueryClient = () => {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The data is on the device: it is there offline, and changes only when we change it.
        networkMode: 'always',
        staleTime: Infinity,
        // `refreshScreens` drops what no screen shows.
        gcTime: Infinity,
        retry: false,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: () => refreshScreens(client),
      onError: (error, _input, _result, mutation) => {
        if (!mutation.meta?.showsOwnError) showToast({ message: error.message, failure: true })
      },
    }),
  })
  return client
}
