import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { RANGES } from '@/domain/limits'
import { sessionSchema } from '@/domain/session'
import { readWholeNumber } from '@/domain/typed-number'

import { SHOWS_OWN_ERROR, useApi } from '../api'
import { StepperRow } from '../ds/inputs/number-inputs'
import type { OpenSession } from './captions'

const readGap = (text: string) => sessionSchema.shape.gapSec.safeParse(readWholeNumber(text))

export const GapRow = ({ session: { id, gapSec } }: { session: OpenSession }) => {
  const { mutate: setGap, error: failure } = useMutation(useApi().sessions.setGap.mutationOptions(SHOWS_OWN_ERROR))
  const [typed, setTyped] = useState<string | null>(null)
  // Typing 700 passes through 7 and 70. A refusal goes back to the gap from before the typing.
  const [gapAtFocus, setGapAtFocus] = useState<number | null>(null)
  const refusal = typed === null ? undefined : readGap(typed).error?.issues[0]?.message

  const change = (text: string) => {
    setTyped(text)
    const { data: newGap } = readGap(text)
    const isTyping = gapAtFocus !== null
    const onSuccess = () => {
      if (!isTyping && newGap !== undefined) setTyped(null)
    }
    setGap({ id, gapSec: newGap ?? gapAtFocus ?? gapSec }, { onSuccess })
  }

  return (
    <StepperRow
      label="Gap between tasks"
      hint="Seconds of silence"
      range={RANGES.gapSec}
      stride={5}
      value={typed ?? String(gapSec)}
      error={refusal ? `${refusal}. The gap stays at ${gapAtFocus ?? gapSec}.` : failure?.message}
      onChangeText={change}
      onFocus={() => setGapAtFocus(gapSec)}
      onBlur={() => {
        setGapAtFocus(null)
        if (!refusal && !failure && readWholeNumber(typed ?? '') === gapSec) setTyped(null)
      }}
    />
  )
}
