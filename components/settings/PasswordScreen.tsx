import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import { usePasswordForm } from '@/hooks/settings/use-password-form';
import { useUser } from '@/hooks/use-records';
import { navigateBack } from '@/utils/navigation';

export function PasswordScreen({
  isAfterMagicSignIn,
}: {
  isAfterMagicSignIn: boolean;
}): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const requiresCurrentPassword = useUser().hasPassword && !isAfterMagicSignIn;
  const form = usePasswordForm(requiresCurrentPassword);

  return (
    <Screen title={t(requiresCurrentPassword ? 'password.change' : 'password.set')}>
      <FormikProvider value={form}>
        <ScrollContent style={styles.content}>
          {isAfterMagicSignIn && <Banner icon="check-circle-outline" text={t('password.offer')} />}
          {requiresCurrentPassword && (
            <FormField
              name="currentPassword"
              label={t('password.current')}
              secureTextEntry
              autoComplete="current-password"
            />
          )}
          <FormField
            name="password"
            label={t('password.new')}
            hint={t('auth:passwordHint')}
            secureTextEntry
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
          <FormError
            texts={{
              invalid_credentials: t(
                requiresCurrentPassword ? 'password.wrong' : 'password.resetExpired',
              ),
            }}
          />
          <SubmitButton label={t('password.save')} />
          {isAfterMagicSignIn && (
            <Button variant="text" label={t('password.skip')} onPress={navigateBack} />
          )}
        </ScrollContent>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
