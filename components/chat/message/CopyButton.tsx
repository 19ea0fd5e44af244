import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useCopyText } from '@/hooks/chat/use-text-actions';
import { useAppTheme } from '@/hooks/use-app-theme';

export function CopyButton({ text, label }: { text: string; label: string }): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  const { run, isCopied } = useCopyText(text);
  return (
    <IconButton
      icon={isCopied ? 'check' : 'content-copy'}
      size={18}
      color={isCopied ? colors.primary : colors.onSurfaceVariant}
      label={isCopied ? t('actions.copied') : label}
      onPress={run}
    />
  );
}
