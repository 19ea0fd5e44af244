import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/common/FormField';
import { FormFooter } from '@/components/common/FormFooter';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { spacing } from '@/constants/theme';
import { useApprovalForm } from '@/hooks/approvals/use-approval-form';
import { useFieldLabel } from '@/hooks/approvals/use-approvals';
import { useToolAction } from '@/hooks/chat/use-tool-title';
import type { ApprovalField, ApprovalPublic } from '@/types/api.generated';

import { ApprovalFieldView } from './ApprovalFieldView';

const SINGLE_LINE_FIELD_NAMES = ['subject', 'title', 'name', 'summary', 'location'];

function ApprovalInput({ field: { name, value } }: { field: ApprovalField }): ReactElement {
  const { t } = useTranslation('approvals');
  const label = useFieldLabel()(name);
  if (!Array.isArray(value)) {
    const isSingleLine = SINGLE_LINE_FIELD_NAMES.includes(name) && !value.includes('\n');
    return <FormField name={name} label={label} multiline={!isSingleLine} />;
  }
  return (
    <FormField
      name={name}
      label={label}
      hint={t('listHint')}
      autoCapitalize="none"
      autoCorrect={false}
      multiline
      isCompact
    />
  );
}

export function ApprovalFormScreen({ approval }: { approval: ApprovalPublic }): ReactElement {
  const { t } = useTranslation('approvals');
  const title = useToolAction(approval.toolName);
  const form = useApprovalForm(approval);
  return (
    <Screen title={title}>
      <FormikProvider value={form}>
        <ScrollContent style={styles.content}>
          {approval.fields.map((field, index) =>
            field.editable ? (
              <ApprovalInput key={index} field={field} />
            ) : (
              <ApprovalFieldView key={index} field={field} />
            ),
          )}
        </ScrollContent>
        <FormFooter
          submitLabel={t('approveEdited')}
          errorTexts={{ invalid_tool_arguments: t('invalidEdit') }}
        />
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
