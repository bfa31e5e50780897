import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { MAX_STEPS } from '@/domain/limits'
import type { Routine } from '@/domain/task'
import { counted } from '@/domain/text'

import { BareButton } from '../ds/buttons/buttons'
import { ChoiceBar } from '../ds/controls/choice-bar'
import { SectionLabel } from '../ds/layout/section-label'
import { ReorderList } from '../ds/lists/reorder-list'
import { useOverlays } from '../ds/overlays/use-overlays'
import { Caption } from '../ds/typography/text'
import type { Editor } from './editor'
import { StepCard } from './step-card'
import { TASK_IS_FULL, useStepActions } from './use-step-actions'

const KINDS = [
  { value: 'single', label: 'Single' },
  { value: 'multi', label: 'Multi-step' },
] as const

export const StepsSection = ({ editor, onTypeSteps }: { editor: Editor; onTypeSteps: () => void }) => {
  const { form, steps } = editor
  const { confirm } = useOverlays()
  const actions = useStepActions(editor)
  const kind = useWatch({ control: form.control, name: 'kind' })
  const order = useWatch({ control: form.control, name: 'order' })
  const single = kind === 'single'
  const items = useMemo(() => order.map(id => ({ id })), [order])

  const renderStep = useCallback(
    ({ item, index }: { item: { id: string }; index: number }) => (
      <StepCard editor={editor} actions={actions} id={item.id} number={index + 1} single={single} />
    ),
    [editor, actions, single]
  )

  const changeKind = async (chosen: Routine['kind']) => {
    if (chosen === 'single' && order.length > 1) {
      const message = `A single-step task has one step, so this removes the ${counted(order.length - 1, 'step')} after it.`
      if (!(await confirm({ title: 'Keep only the first step?', message, confirmLabel: 'Keep first', danger: true })))
        return
      steps.setOrder(order.slice(0, 1))
    }
    form.setValue('kind', chosen)
  }

  return (
    <>
      <ChoiceBar label="Kind" options={KINDS} value={kind} onChange={chosen => void changeKind(chosen)} />
      <SectionLabel label={single ? 'Step' : 'Steps'}>
        <BareButton label="Type steps" onPress={onTypeSteps} />
      </SectionLabel>
      <ReorderList items={items} renderItem={renderStep} onMove={steps.move} />
      {!single && (
        <BareButton
          label="Add step"
          icon={Plus}
          disabled={order.length >= MAX_STEPS}
          onPress={() => actions.addAfter(order.at(-1) as string)}
        />
      )}
      {order.length >= MAX_STEPS && <Caption style={styles.centred}>{TASK_IS_FULL}</Caption>}
    </>
  )
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } })
