import { useState } from 'react'

import { formatDuration } from '@/domain/duration'
import { FIT_MINUTES, fitMinutesField, fitRepeats } from '@/domain/playback/fit'
import { taskTotalSec, type Timing } from '@/domain/playback/totals'
import { counted } from '@/domain/text'
import { readWholeNumber } from '@/domain/typed-number'

import { FilledButton, LinedButton } from '../ds/buttons/buttons'
import { StepperRow } from '../ds/inputs/number-inputs'
import { Dialog } from '../ds/overlays/dialog'
import { Body, Numeral } from '../ds/typography/text'

export const FitDialog = ({ timing, onClose }: { timing: Timing; onClose: (repeats?: number) => void }) => {
  const [typed, setTyped] = useState(String(Math.min(FIT_MINUTES.max, Math.ceil(taskTotalSec(timing) / 60))))
  const minutes = fitMinutesField.safeParse(readWholeNumber(typed))
  const fit = minutes.success ? fitRepeats(timing, minutes.data * 60) : null
  const use = () => {
    if (fit) onClose(fit.repeats)
  }
  return (
    <Dialog
      title="Fit to a time"
      cancel={<LinedButton label="Cancel" onPress={onClose} />}
      confirm={<FilledButton label="Set repeats" disabled={!fit} onPress={use} />}
    >
      <Body>Picks the number of task repeats that comes nearest. No step is cut short.</Body>
      <StepperRow
        label="Minutes"
        range={FIT_MINUTES}
        value={typed}
        onChangeText={setTyped}
        error={minutes.error?.issues[0]?.message}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={use}
      />
      {fit && (
        <Numeral tone="accentText" aria-live="polite">
          {counted(fit.repeats, 'repeat')}, {formatDuration(fit.totalSec)} in all
        </Numeral>
      )}
    </Dialog>
  )
}
