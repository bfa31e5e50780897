import type { Step } from '@/domain/task'

type TypeStepsViewProps = {
  text: string
  onChangeText: (text: string) => void
  onUse: (typed: { title: string | null; steps: Step[]; repeats: number }) => void
  onBack: () => void
}

export const TypeStepsView: (props: TypeStepsViewProps) => null = () => null
