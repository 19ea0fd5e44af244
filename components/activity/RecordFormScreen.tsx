import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import type { DeletionTarget } from '@/hooks/activity/use-delete-record';
import type { RecordForm } from '@/hooks/activity/use-record-form';

import { DeleteButton } from './DeleteButton';

interface RecordFormScreenProps<Values> extends RecordForm<Values> {
  title: string;
  /** Adds a Delete button to the header. */
  deletionTarget?: DeletionTarget;
  children: ReactNode;
}

export function RecordFormScreen<Values>({
  title,
  form,
  closeForm,
  deletionTarget,
  children,
}: RecordFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      actions={
        deletionTarget && <DeleteButton {...deletionTarget} size={24} onConfirm={closeForm} />
      }
    >
      <FormikProvider value={form}>
        <ScrollContent>{children}</ScrollContent>
        <View style={styles.footer}>
          <FormError />
          {form.submitCount > 0 && !form.isValid && (
            <Banner tone="error" icon="alert-circle-outline" text={t('errors.invalid_input')} />
          )}
          <SubmitButton label={t('actions.save')} />
        </View>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
