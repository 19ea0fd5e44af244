import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { FormField } from '@/components/common/FormField';
import { Section } from '@/components/common/Section';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { SubmitButton } from '@/components/common/SubmitButton';
import { MODEL_PROVIDERS, type ModelProvider } from '@/constants/model-providers';
import { spacing } from '@/constants/theme';
import { useModelKeyForm } from '@/hooks/model-key/use-model-key-form';

import { KeyPrivacyNote } from './KeyPrivacyNote';

interface ModelKeyFormProps {
  providers: ModelProvider[];
  initialProvider: ModelProvider;
  isCancellable: boolean;
  onClose: () => void;
}

export function ModelKeyForm({
  providers,
  initialProvider,
  isCancellable,
  onClose,
}: ModelKeyFormProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const form = useModelKeyForm(initialProvider, onClose);
  const { provider } = form.values;

  return (
    <FormikProvider value={form}>
      <Section title={t('form.provider')}>
        <SegmentedTabs
          tabs={providers.map((value) => ({ value, label: MODEL_PROVIDERS[value].name }))}
          selectedValue={provider}
          onSelect={(value) => void form.setFieldValue('provider', value)}
        />
      </Section>
      <FormField
        name="apiKey"
        label={t('form.apiKey')}
        hint={t('form.apiKeyHint', { site: MODEL_PROVIDERS[provider].keySite })}
        secureTextEntry
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <View style={styles.actions}>
        <FormError />
        <SubmitButton label={t('form.save')} />
        {isCancellable && (
          <Button variant="text" label={t('common:actions.cancel')} onPress={onClose} />
        )}
      </View>
      <KeyPrivacyNote provider={provider} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });
