import { useController } from 'react-hook-form'

import type { Editor } from './editor'

/** The props that tie a text field or a stepper to the form. */
export const useTextBox = ({ form, inputs }: Editor, name: 'title' | 'notes' | 'repeats' | 'loopCount' | 'restSec') => {
  const { field, fieldState } = useController({ control: form.control, name })
  return { ref: inputs.ref(name), value: field.value, onChangeText: field.onChange, error: fieldState.error?.message }
}
