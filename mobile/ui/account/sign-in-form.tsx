import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'

import { loginSchema, PASSWORD_LENGTH, registrationSchema, type Credentials } from '@/domain/wire-account'

import { SHOWS_OWN_ERROR, useApi } from '../api'
import { FilledButton } from '../ds/buttons/buttons'
import { ChoiceBar } from '../ds/controls/choice-bar'
import { SwitchRow } from '../ds/controls/switch-row'
import { TextField } from '../ds/inputs/text-box'
import { InnerScreen } from '../ds/layout/screens'
import { ScrollBody } from '../ds/layout/scroll-body'
import { showToast } from '../ds/overlays/toast'
import { Body, Caption, ErrorText, Strong } from '../ds/typography/text'
import type { AccountState } from './use-account'

const MODES = [
  { value: 'logIn', label: 'Sign in' },
  { value: 'register', label: 'Register' },
] as const

export const SignInForm = ({ account, onDone }: { account: AccountState; onDone: () => void }) => {
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('logIn')
  const [showsPassword, setShowsPassword] = useState(false)
  const isNew = mode === 'register'

  const form = useForm<Credentials>({
    defaultValues: { email: account.libraryOwner ?? '', password: '' },
    resolver: zodResolver(isNew ? registrationSchema : loginSchema),
  })
  const {
    field: { ref: emailRef, ...email },
    fieldState: emailState,
  } = useController({ control: form.control, name: 'email' })
  const {
    field: { ref: passwordRef, ...password },
    fieldState: passwordState,
  } = useController({ control: form.control, name: 'password' })

  const signIn = useMutation(
    useApi().account[mode].mutationOptions({
      ...SHOWS_OWN_ERROR,
      onSuccess: ({ hasSwitchedLibrary }) =>
        showToast({ message: hasSwitchedLibrary ? 'Signed in. This account has its own library.' : 'Signed in.' }),
    })
  )
  const submit = () => {
    if (!signIn.isPending) void form.handleSubmit(credentials => signIn.mutate(credentials))()
  }
  const changeMode = (next: typeof mode) => {
    setMode(next)
    signIn.reset()
    form.clearErrors()
  }

  return (
    <InnerScreen
      title="Account"
      onBack={onDone}
      footer={
        <>
          <ErrorText message={signIn.error?.message} />
          <FilledButton label={isNew ? 'Create account' : 'Sign in'} disabled={signIn.isPending} onPress={submit} />
        </>
      }
    >
      <ScrollBody>
        <Body>An account is only for syncing your library between your own devices.</Body>
        {account.status === 'offline' && <Strong tone="accentText">Offline</Strong>}
        <ChoiceBar label="Sign in or register" options={MODES} value={mode} onChange={changeMode} />
        <TextField
          ref={emailRef}
          label="Email"
          value={email.value}
          onChangeText={email.onChange}
          error={emailState.error?.message}
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          ref={passwordRef}
          label="Password"
          value={password.value}
          onChangeText={password.onChange}
          error={passwordState.error?.message}
          secureTextEntry={!showsPassword}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {isNew && (
          <Caption>
            At least {PASSWORD_LENGTH.min} characters. Keep it safe: we send no email, not even to reset it.
          </Caption>
        )}
        <SwitchRow label="Show password" value={showsPassword} onChange={setShowsPassword} />
        <Caption>
          {account.libraryOwner === null
            ? 'The library on this device becomes this account’s.'
            : `The library on this device belongs to ${account.libraryOwner}. Another account gets a library of its own, and this one comes back with its owner.`}
        </Caption>
      </ScrollBody>
    </InnerScreen>
  )
}
