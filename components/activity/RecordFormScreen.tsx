import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/FormFooter';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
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
        <FormFooter submitLabel={t('actions.save')} />
      </FormikProvider>
    </Screen>
  );
}
