import { View } from 'react-native'

import { counted } from '@/domain/text'
import type { Edit, Problem } from '@/domain/typed-steps/problem'
import { themedStyles } from '@/mobile/theme/scheme'
import { radius, space } from '@/mobile/theme/tokens'

import { LinedButton } from '../ds/buttons/buttons'
import { Touchable } from '../ds/buttons/touchable'
import { SectionLabel } from '../ds/layout/section-label'
import { Card } from '../ds/surfaces/card'
import { Body, Caption, Label, Strong } from '../ds/typography/text'

const MAX_SHOWN = 20
const MAX_QUOTED = 300

type Props = { problems: Problem[]; onFix: (edits: Edit[]) => void }

export const ProblemList = ({ problems, onFix }: Props) => {
  const styles = useStyles()
  const removals = problems.flatMap(({ fixes }) => fixes.at(-1)?.edits ?? [])
  return (
    <>
      <SectionLabel label="To fix" />
      {problems.slice(0, MAX_SHOWN).map(({ line, text, message, fixes }) => (
        <Card key={line} role="group" aria-label={`Line ${line}`} style={styles.card}>
          <Label tone="error">Line {line}</Label>
          <Strong numberOfLines={2}>{text.slice(0, MAX_QUOTED).trim()}</Strong>
          <Body>{message}</Body>
          <View style={styles.fixes}>
            {fixes.map(({ label, edits }, at) => (
              <Touchable key={at} onPress={() => onFix(edits)} style={styles.fix}>
                <Body tone="accentText">{label}</Body>
              </Touchable>
            ))}
          </View>
        </Card>
      ))}
      {problems.length > MAX_SHOWN && <Caption>And {counted(problems.length - MAX_SHOWN, 'more line')}.</Caption>}
      {problems.length > 1 && (
        <LinedButton label={`Remove these ${problems.length} lines`} onPress={() => onFix(removals)} />
      )}
    </>
  )
}

const useStyles = themedStyles(colors => ({
  card: { gap: space[4], borderLeftWidth: 3, borderLeftColor: colors.error },
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8], marginTop: space[8] },
  fix: {
    flexShrink: 1,
    paddingHorizontal: space[12],
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.accentLine,
  },
}))
