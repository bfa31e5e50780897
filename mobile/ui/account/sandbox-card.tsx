import { useEffect, useState } from 'react'

import { localBilling, type SandboxOutcome } from '@/mobile/device/billing'

import { ChoiceBar } from '../ds/controls/choice-bar'
import { Card } from '../ds/surfaces/card'
import { Body, Label } from '../ds/typography/text'

const OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
] as const

/** Stands where a real store would show its own sheet. */
export const SandboxCard = () => {
  const [outcome, setOutcome] = useState<SandboxOutcome>('succeed')
  useEffect(() => {
    localBilling.answerWith(outcome)
    return () => localBilling.answerWith('succeed')
  }, [outcome])
  return (
    <Card>
      <Label>Sandbox purchase</Label>
      <Body>No store is connected. Choose how the test purchase ends.</Body>
      <ChoiceBar label="How the test purchase ends" options={OUTCOMES} value={outcome} onChange={setOutcome} />
    </Card>
  )
}
