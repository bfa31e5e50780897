import { createTRPCClient, localLink } from '@trpc/client'

import type { ApiContext } from './context'
import { passThrough } from './procedures'
import { apiRouter, type ApiRouter } from './router'

export const createApiClient = (context: ApiContext) =>
  createTRPCClient<ApiRouter>({
    links: [localLink({ router: apiRouter, createContext: () => Promise.resolve(context), transformer: passThrough })],
  })

export type ApiClient = ReturnType<typeof createApiClient>
