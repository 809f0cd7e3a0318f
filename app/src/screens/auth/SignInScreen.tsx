import { credentialsSchema } from '@stockbed/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AuthColumn } from '../../components/auth/AuthColumn';
import { EmailField, PasswordField } from '../../components/auth/AuthFields';
import { Brand } from '../../components/auth/Brand';
import { Banner, Button, Divider, Screen, Text } from '../../components/ui';
import { useSession } from '../../hooks/account/useSession';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import type { ScreenProps } from '../../navigation/types';
import { errorCodeOf, failureMessage } from '../../utils/messages';

const isAboutPassword = (error: unknown) => errorCodeOf(error) === 'wrong_password';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { expired } = useSession();
  const { form, submit } = useCheckedForm({
    defaultValues: { email: '', password: '' },
    parse: (values) => credentialsSchema.safeParse(values),
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: useSignIn(),
    onError(failure) {
      if (isAboutPassword(failure)) form.setError('password', { message: failureMessage(failure) });
    },
  });
  const signIn = submit((credentials) => isPending || mutate(credentials));

  return (
    <Screen background="surface">
      <AuthColumn centred>
        <Brand />
        {expired && <Banner icon="time-outline" message={t('auth.expired')} />}
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={signIn}
        />
        {error && !isAboutPassword(error) && (
          <Banner tone="danger" message={failureMessage(error)} />
        )}
        <Button label={t('auth.signIn')} busy={isPending} onPress={signIn} />
        <Button
          variant="link"
          label={t('auth.setPassword')}
          onPress={() => navigation.navigate('Password', { email: form.getValues('email') })}
        />
        <Divider />
        <Text variant="callout" color="muted" align="center">
          {t('auth.noAccount')}
        </Text>
      </AuthColumn>
    </Screen>
  );
}
