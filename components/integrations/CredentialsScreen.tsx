import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import { useCredentialsForm } from '@/hooks/integrations/use-credentials-form';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-runtime';
import { findText } from '@/locales/i18n';
import type { CredentialField } from '@/types/api.generated';

import type { IntegrationProps } from './IntegrationLoader';

const INPUT_PROPS: Record<CredentialField['kind'], TextInputProps> = {
  text: {},
  secret: { secureTextEntry: true, autoComplete: 'off' },
  email: { inputMode: 'email', autoComplete: 'email' },
  host: { inputMode: 'url' },
  number: { inputMode: 'numeric' },
};

export function CredentialsScreen({ integration }: IntegrationProps): ReactElement {
  const { t } = useTranslation('integrations');
  const language = useLanguage();
  const { webBrowser } = useServices();
  const form = useCredentialsForm(integration);
  const openPage = useAction((url: string) => webBrowser.openPage(url));
  const { provider, credentialFields, credentialsUrl } = integration;
  const instructions = findText(language, `credentialInstructions.${provider}`);

  return (
    <Screen title={t(`providers.${provider}.name`)}>
      <FormikProvider value={form}>
        <ScrollContent style={styles.content}>
          {instructions && <Banner icon="information-outline" text={instructions} />}
          {credentialsUrl && (
            <Button
              variant="neutral"
              icon="open-in-new"
              label={t('form.getToken')}
              onPress={() => openPage.run(credentialsUrl)}
            />
          )}
          {credentialFields.map(({ name, kind }) => (
            <FormField
              key={name}
              name={name}
              label={findText(language, `credentialFields.${name}`) ?? name}
              placeholder={findText(language, `credentialExamples.${name}`)}
              autoCapitalize="none"
              autoCorrect={false}
              {...INPUT_PROPS[kind]}
            />
          ))}
        </ScrollContent>
        <View style={styles.footer}>
          <FormError
            texts={{
              provider_rejected: t('errors.credentials_rejected'),
              provider_unavailable: t('form.unreachable'),
              host_not_found: t('form.unreachable'),
              private_host: t('form.privateHost'),
            }}
          />
          <SubmitButton label={t('form.submit')} />
        </View>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
