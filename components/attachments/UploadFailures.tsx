import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { useFailedUploads, type FailedUpload } from '@/hooks/attachments/use-uploads';
import { useErrorText } from '@/hooks/use-error-text';
import { useOutboxEntryActions } from '@/hooks/use-outbox-entry';

interface FailureBannerProps {
  upload: FailedUpload;
  style: StyleProp<ViewStyle>;
}

function FailureBanner({ upload, style }: FailureBannerProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const getErrorText = useErrorText();
  const { retryEntry } = useOutboxEntryActions(upload.entryId);
  const retryAction = { label: t('common:actions.retry'), onPress: retryEntry.run };
  return (
    <Banner
      tone="error"
      icon="file-alert-outline"
      text={t('failure', { name: upload.fileName, reason: getErrorText(upload.errorCode) })}
      action={upload.canRetry ? retryAction : undefined}
      style={style}
    />
  );
}

interface UploadFailuresProps {
  attachmentIds: readonly string[];
  bannerStyle?: StyleProp<ViewStyle>;
}

/** A banner with the reason for each failed upload among `attachmentIds`. */
export function UploadFailures({
  attachmentIds,
  bannerStyle,
}: UploadFailuresProps): ReactElement[] {
  return useFailedUploads(attachmentIds).map((upload) => (
    <FailureBanner key={upload.entryId} upload={upload} style={bannerStyle} />
  ));
}
