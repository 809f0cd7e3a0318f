import {
  emailSchema,
  FIELD_LIMITS,
  passwordResetSchema,
  type PasswordReset,
} from '@stockbed/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthColumn } from '../../components/auth/AuthColumn';
import { EmailField, PasswordField } from '../../components/auth/AuthFields';
import { Banner, Button, FormTextField, Screen, StackHeader, Text } from '../../components/ui';
import { useServices } from '../../context';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import type { ScreenProps } from '../../navigation/types';
import { errorCodeOf, failureMessage } from '../../utils/messages';

export function PasswordScreen({ route }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
  const { session } = useServices();
  const signIn = useSignIn();
  const [hasCode, setHasCode] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [saved, setSaved] = useState<PasswordReset>();
  const { form, submit } = useCheckedForm({
    defaultValues: { email: route.params.email, code: '', password: '' },
    parse: (values) => passwordResetSchema.safeParse(values),
  });

  const showingFailure = {
    onMutate: () => setFailure(undefined),
    onError(error: unknown) {
      const message = failureMessage(error);
      if (errorCodeOf(error) === 'wrong_code') form.setError('code', { message });
      else setFailure(message);
    },
  };
  const sending = useMutation({
    ...showingFailure,
    mutationFn: session.requestPasswordCode,
    onSuccess: () => setHasCode(true),
  });
  const saving = useMutation({
    ...showingFailure,
    async mutationFn(reset: PasswordReset) {
      const { email, password } = reset;
      // A code works once, so a second try after a failed sign-in must not spend it again.
      if (saved?.email !== email || saved.password !== password) await session.setPassword(reset);
      setSaved(reset);
      await signIn({ email, password });
    },
  });

  async function sendCode() {
    if (await form.trigger('email')) sending.mutate(emailSchema.parse(form.getValues('email')));
  }
  const save = submit((reset) => saving.isPending || saving.mutate(reset));
  const failureBanner = failure ? <Banner tone="danger" message={failure} /> : null;

  return (
    <Screen background="surface" header={<StackHeader title={t('auth.setPassword')} />}>
      <AuthColumn>
        <Text color="muted">{t(hasCode ? 'auth.reset.enterCode' : 'auth.reset.intro')}</Text>
        {sending.isSuccess && (
          <Banner
            icon="mail-unread-outline"
            message={t('auth.reset.sent', { email: sending.variables })}
          />
        )}
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={hasCode ? () => form.setFocus('code') : sendCode}
        />
        {hasCode ? (
          <>
            <FormTextField
              control={form.control}
              name="code"
              label={t('auth.reset.code')}
              variant="underlined"
              icon="key-outline"
              autoComplete="one-time-code"
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
              control={form.control}
              name="password"
              label={t('auth.reset.newPassword')}
              hint={t('auth.reset.passwordHint', FIELD_LIMITS.password)}
              autoComplete="new-password"
              onSubmitEditing={save}
            />
            {failureBanner}
            <Button label={t('auth.reset.save')} busy={saving.isPending} onPress={save} />
            <Button
              variant="link"
              label={t('auth.reset.sendAgain')}
              busy={sending.isPending}
              onPress={sendCode}
            />
          </>
        ) : (
          <>
            {failureBanner}
            <Button label={t('auth.reset.sendCode')} busy={sending.isPending} onPress={sendCode} />
            <Button
              variant="link"
              label={t('auth.reset.haveCode')}
              onPress={() => setHasCode(true)}
            />
          </>
        )}
      </AuthColumn>
    </Screen>
  );
}
