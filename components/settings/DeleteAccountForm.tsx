import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { spacing } from '@/constants/theme';
import { useAccountDeletion } from '@/hooks/settings/use-account-deletion';
import { useUser } from '@/hooks/use-records';

export function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation(['accountDeletion', 'auth']);
  const { email, hasPassword } = useUser();
  const { form, isCodeSent, sendCode } = useAccountDeletion();
  const canSubmit = hasPassword || isCodeSent;

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        {isCodeSent && (
          <FormField
            name="code"
            label={t('auth:magic.code')}
            hint={t('proof.codeHint', { email })}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={form.submitForm}
          />
        )}
        {hasPassword && !isCodeSent && (
          <FormField
            name="password"
            label={t('auth:password')}
            secureTextEntry
            autoComplete="current-password"
            onSubmitEditing={form.submitForm}
          />
        )}
        <FormError texts={{ invalid_credentials: t('proof.wrongPassword') }} />
        {canSubmit && (
          <Button
            variant="destructive"
            label={t('submit')}
            isLoading={form.isSubmitting}
            onPress={() => void form.submitForm()}
          />
        )}
        <Button
          variant={canSubmit ? 'text' : 'primary'}
          label={t(isCodeSent ? 'auth:magic.resend' : 'proof.sendCode')}
          isLoading={sendCode.isPending}
          onPress={sendCode.run}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
