import { useWatch } from 'react-hook-form'

import { readOutline } from '@/domain/task-form'

import type { Editor } from './editor'

/** What the form would play now. Undefined while one of its numbers is wrong. */
export const useOutline = ({ form }: Editor) => useWatch({ control: form.control, compute: readOutline })
