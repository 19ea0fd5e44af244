import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useRejectedEdits } from '@/hooks/activity/use-rejected-edits';
import { useErrorText } from '@/hooks/use-error-text';

export function RejectedEditBanner({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation('activity');
  const getErrorText = useErrorText();
  const { errorCode, showOptions } = useRejectedEdits(recordId);
  if (errorCode === undefined) return null;
  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      text={t('edits.rejected', { reason: getErrorText(errorCode) })}
      action={{ label: t('edits.review'), onPress: showOptions }}
    />
  );
}
