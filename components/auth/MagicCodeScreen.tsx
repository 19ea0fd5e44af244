import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import { useMagicCode } from '@/hooks/auth/use-magic-code';

import { AuthHeading } from './AuthHeading';
import { EmailField } from './EmailField';

interface MagicCodeScreenProps {
  initialEmail: string;
  isPasswordReset: boolean;
}

export function MagicCodeScreen({
  initialEmail,
  isPasswordReset,
}: MagicCodeScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const { recipient, emailForm, codeForm, resendMail } = useMagicCode(
    initialEmail,
    isPasswordReset,
  );

  return (
    <Screen title={t(isPasswordReset ? 'magic.resetTitle' : 'magic.title')}>
      <ScrollContent style={styles.content}>
        {recipient === null ? (
          <FormikProvider value={emailForm}>
            <AuthHeading
              title={t('magic.requestTitle')}
              subtitle={t(isPasswordReset ? 'magic.resetSubtitle' : 'magic.requestSubtitle')}
            />
            <EmailField returnKeyType="send" onSubmitEditing={emailForm.submitForm} />
            <FormError />
            <SubmitButton label={t('magic.send')} />
          </FormikProvider>
        ) : (
          <FormikProvider value={codeForm}>
            <AuthHeading
              title={t('magic.sentTitle')}
              subtitle={t('magic.sentSubtitle', { email: recipient })}
            />
            <FormField
              name="code"
              label={t('magic.code')}
              hint={t('magic.codeHint')}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              onSubmitEditing={codeForm.submitForm}
            />
            <FormError />
            <SubmitButton label={t('magic.verify')} />
            <Button
              variant="text"
              label={t('magic.resend')}
              isLoading={resendMail.isPending}
              onPress={resendMail.run}
            />
          </FormikProvider>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
