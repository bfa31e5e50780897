import { z } from 'zod'

import { idField, instantField, recordFields, requiredTextField } from './fields'
import { MAX_LENGTH } from './limits'

export const folderSchema = z.object({
  ...recordFields,
  parentId: idField.nullable(),
  name: requiredTextField(MAX_LENGTH.name, 'Give the folder a name'),
  sortIndex: z.int(),
  createdAt: instantField,
})

export type Folder = z.infer<typeof folderSchema>
