import AppWindow from 'lucide-react-native/icons/app-window'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentProps } from 'react'
import type { FallbackProps } from 'react-error-boundary'

import { FilledButton } from '../ds/buttons/buttons'
import { EmptyState } from '../ds/layout/empty-state'
import { Page } from '../ds/layout/screens'
import { Caption } from '../ds/typography/text'
import { AppTheme } from './app-theme'

// These show when the settings cannot be read, so they follow the system's theme.
const Trouble = (props: ComponentProps<typeof EmptyState>) => (
  <AppTheme choice="system">
    <Page>
      <EmptyState {...props} />
    </Page>
  </AppTheme>
)

const rootCause = (error: unknown): string =>
  error instanceof Error ? (error.cause ? rootCause(error.cause) : error.message) : String(error)

const Failure = (props: { title: string; message: string; error: unknown; onRetry: () => void }) => (
  <Trouble icon={TriangleAlert} title={props.title} message={props.message}>
    <FilledButton label="Try again" onPress={props.onRetry} />
    <Caption selectable numberOfLines={4} style={{ textAlign: 'center' }}>
      {rootCause(props.error)}
    </Caption>
  </Trouble>
)

export const WillNotOpen = (props: { error: unknown; onRetry: () => void }) => (
  <Failure
    title="Your library could not be opened"
    message="Nothing has been changed or erased. Check that the device has free space, then try again."
    {...props}
  />
)

export const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Failure
    title="Something went wrong"
    message="Everything that you saved is still there."
    error={error}
    onRetry={resetErrorBoundary}
  />
)

export const OpenElsewhere = () => (
  <Trouble
    icon={AppWindow}
    title="Open in another tab"
    message="Your library can be open in one tab at a time. Close the other tab and this one carries on."
  />
)
