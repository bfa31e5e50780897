import { useMutation } from '@tanstack/react-query'

import { useApi } from '../api'

export const useChangeSettings = () => useMutation(useApi().settings.change.mutationOptions()).mutate
