/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { FIELD_LIMITS } from '@stockbed/domain';
import type { JSX, PropsWithChildren } from 'hono/jsx';
import type { FormState } from '../forms';
import { link, PATHS } from '../links';
import { Field } from './Field';
import { CardPage } from './Page';
import { Notice } from './parts';

type InputProps = JSX.IntrinsicElements['input'] & {
  name: string;
  label: string;
  hint?: string;
  state: FormState;
};

/** Holds what was typed before an error, unless that is a password. */
const Input = ({ name, label, hint, state, ...input }: InputProps) => (
  <Field
    name={name}
    label={label}
    hint={hint}
    error={state.refusal?.details.fields?.[name]}
    control={(attributes) => (
      <input
        {...attributes}
        {...input}
        value={input.type === 'password' ? undefined : state.typed?.[name]}
        autocapitalize="none"
        spellcheck={false}
        required
      />
    )}
  />
);

/** Not `type="email"`: a browser refuses an accented letter there, which an account may have. */
const EmailInput = ({ state }: { state: FormState }) => (
  <Input state={state} name="email" label="Email" inputmode="email" autocomplete="username" />
);

type FormProps = PropsWithChildren<{ action: string; submit: string; state: FormState }>;

const Form = ({ action, submit, state: { refusal }, children }: FormProps) => (
  <form class="stack" method="post" action={action}>
    {refusal && !refusal.details.fields && <Notice tone="bad">{refusal.message}</Notice>}
    {children}
    <button class="button primary">{submit}</button>
  </form>
);

interface SignInProps {
  form?: FormState;
  next?: string;
  hasNewPassword?: boolean;
}

export const SignInPage = ({ form = {}, next, hasNewPassword }: SignInProps) => (
  <CardPage title="Sign in">
    {hasNewPassword && <Notice tone="good">Your password is set. Sign in with it.</Notice>}
    <Form state={form} action={link(PATHS.signIn, { next })} submit="Sign in">
      <EmailInput state={form} />
      <Input
        state={form}
        name="password"
        label="Password"
        type="password"
        autocomplete="current-password"
      />
    </Form>
    <a class="link" href={PATHS.passwordCode}>
      Set or reset your password
    </a>
  </CardPage>
);

export const PasswordCodePage = ({ form = {} }: { form?: FormState }) => (
  <CardPage title="Set or reset your password">
    <Form state={form} action={PATHS.passwordCode} submit="Email me a code">
      <EmailInput state={form} />
    </Form>
    <a class="link" href={PATHS.password}>
      I already have a code
    </a>
    <a class="link" href={PATHS.signIn}>
      Back to sign in
    </a>
  </CardPage>
);

interface NewPasswordProps {
  form?: FormState;
  isCodeSent?: boolean;
}

export const NewPasswordPage = ({ form = {}, isCodeSent }: NewPasswordProps) => (
  <CardPage title="Choose a password">
    {isCodeSent && (
      <Notice tone="info">If that address has an account, a code is on its way.</Notice>
    )}
    <Form state={form} action={PATHS.password} submit="Set password">
      <EmailInput state={form} />
      <Input state={form} name="code" label="Code" autocomplete="one-time-code" />
      <Input
        state={form}
        name="password"
        label="New password"
        hint={`At least ${FIELD_LIMITS.password.min} characters.`}
        type="password"
        autocomplete="new-password"
      />
    </Form>
    <a class="link" href={PATHS.passwordCode}>
      Send me a new code
    </a>
  </CardPage>
);
