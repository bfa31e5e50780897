import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { FilledButton, LinedButton } from '../buttons/buttons'
import { TextField } from '../inputs/text-box'
import { Dialog } from './dialog'

export type Prompt = {
  title: string
  label: string
  initial: string
  schema: z.ZodType<string, string>
  confirmLabel: string
  /** Where this rejects, the dialog stays open with the text and the error's message. */
  onSubmit: (text: string) => Promise<unknown>
}

export const PromptDialog = ({ onClose, ...prompt }: Prompt & { onClose: () => void }) => {
  const form = useForm({
    defaultValues: { text: prompt.initial },
    resolver: zodResolver(z.object({ text: prompt.schema })),
  })
  const { field, fieldState } = useController({ control: form.control, name: 'text' })
  const saving = useRef(false)

  const submit = () =>
    void form.handleSubmit(async ({ text }) => {
      if (saving.current) return
      saving.current = true
      try {
        await prompt.onSubmit(text)
        onClose()
      } catch (error) {
        saving.current = false
        form.setError('text', { message: (error as Error).message })
      }
    })()

  return (
    <Dialog
      title={prompt.title}
      cancel={<LinedButton label="Cancel" onPress={onClose} />}
      confirm={<FilledButton label={prompt.confirmLabel} onPress={submit} />}
    >
      <TextField
        label={prompt.label}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  )
}
