import { useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import { passSec } from '@/domain/playback/totals'
import { counted } from '@/domain/text'
import type { Edit } from '@/domain/typed-steps/problem'
import { readTypedSteps, type TypedSteps } from '@/domain/typed-steps/read-typed-steps'
import { applyEdits } from '@/domain/typed-steps/text/lines'
import { space } from '@/mobile/theme/tokens'

import { BareButton, FilledButton } from '../ds/buttons/buttons'
import { TextBox } from '../ds/inputs/text-box'
import { InnerScreen } from '../ds/layout/screens'
import { ScrollBody } from '../ds/layout/scroll-body'
import { Caption, Figure } from '../ds/typography/text'
import { Examples } from './examples'
import { ProblemList } from './problem-list'
import { StepsPreview } from './steps-preview'

type TypeStepsViewProps = {
  text: string
  onChangeText: (text: string) => void
  onUse: (typed: TypedSteps) => void
  onBack: () => void
}

export const TypeStepsView = ({ text, onChangeText, onUse, onBack }: TypeStepsViewProps) => {
  // The preview may trail the keyboard. Nothing acts on it until it has caught up.
  const readText = useDeferredValue(text)
  const reading = useMemo(() => readTypedSteps(readText), [readText])
  const [rewrite, setRewrite] = useState<{ before: string; after: string }>()
  const { title, steps, repeats, problems } = reading
  const isRead = problems.length === 0 && steps.length > 0

  const applyFix = (edits: Edit[]) => {
    if (readText !== text) return
    const after = applyEdits(text, edits)
    setRewrite({ before: text, after })
    onChangeText(after)
  }

  const footer = (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.total}>
        {isRead && <Figure>{formatDuration(passSec(steps) * repeats)}</Figure>}
        <Caption tone={problems.length > 0 ? 'error' : 'quiet'}>
          {problems.length > 0
            ? `${counted(problems.length, 'line')} to fix`
            : `${counted(steps.length, 'step')}${repeats > 1 ? ` × ${repeats}` : ''}`}
        </Caption>
      </View>
      <FilledButton
        label="Use these steps"
        disabled={!isRead}
        onPress={() => readText === text && onUse({ title, steps, repeats })}
        style={styles.use}
      />
    </View>
  )

  return (
    <InnerScreen
      title="Type steps"
      onBack={onBack}
      actions={
        rewrite?.after === text && (
          <BareButton label="Undo" onPress={() => onChangeText(rewrite.before)} style={styles.undo} />
        )
      }
      footer={footer}
    >
      <ScrollBody>
        <TextBox
          label="Steps as text"
          placeholder="Type, dictate or paste a routine"
          value={text}
          onChangeText={onChangeText}
          invalid={problems.length > 0}
          autoFocus
          multiline
          style={styles.field}
        />
        {text.trim() === '' && <Examples onPick={onChangeText} />}
        {problems.length > 0 && <ProblemList problems={problems} onFix={applyFix} />}
        {steps.length > 0 && <StepsPreview reading={reading} />}
      </ScrollBody>
    </InnerScreen>
  )
}

const styles = StyleSheet.create({
  field: { height: 168 },
  undo: { paddingHorizontal: space[12] },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[12] },
  total: { flexGrow: 1 },
  use: { flexGrow: 1, flexShrink: 1 },
})
