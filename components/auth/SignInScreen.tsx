import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import { useSignInForm, type SignInMode } from '@/hooks/auth/use-sign-in-form';
import { useSession } from '@/hooks/use-session';

import { AuthHeading } from './AuthHeading';
import { EmailField } from './EmailField';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'accountDeletion']);
  const { signOutReason } = useSession();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const form = useSignInForm(mode);
  const passwordInput = useRef<TextInput>(null);
  const isSignUp = mode === 'signUp';

  function switchMode(): void {
    form.resetForm({ values: form.values });
    setMode(isSignUp ? 'signIn' : 'signUp');
  }

  function openMagicCode(purpose: 'sign-in' | 'reset'): void {
    router.navigate({ pathname: '/magic-code', params: { email: form.values.email, purpose } });
  }

  return (
    <Screen>
      <FormikProvider value={form}>
        <ScrollContent style={styles.content}>
          <AuthHeading title={t(`${mode}.title`)} subtitle={t(`${mode}.subtitle`)} />
          {signOutReason === 'expired' && (
            <Banner icon="lock-clock" text={t('errors.invalid_session')} />
          )}
          {signOutReason === 'deleted' && (
            <Banner icon="check-circle-outline" text={t('accountDeletion:done')} />
          )}
          <EmailField
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <View>
            <FormField
              ref={passwordInput}
              name="password"
              label={t('password')}
              hint={isSignUp ? t('passwordHint') : undefined}
              secureTextEntry
              autoComplete={isSignUp ? 'new-password' : 'current-password'}
              returnKeyType="go"
              onSubmitEditing={form.submitForm}
            />
            {!isSignUp && (
              <Button
                variant="text"
                label={t('forgotPassword')}
                onPress={() => openMagicCode('reset')}
                style={styles.forgotPassword}
              />
            )}
          </View>
          <FormError />
          <View style={styles.buttons}>
            <SubmitButton label={t(`${mode}.submit`)} />
            <Button
              variant="tonal"
              icon="email-fast-outline"
              label={t('magic.open')}
              onPress={() => openMagicCode('sign-in')}
            />
            <Button variant="text" label={t(`${mode}.switchMode`)} onPress={switchMode} />
          </View>
        </ScrollContent>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: 0 },
  buttons: { gap: spacing.md },
});
