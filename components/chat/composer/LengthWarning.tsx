import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { spacing } from '@/constants/theme';

import type { ComposerPartProps } from './composer-parts';

export function LengthWarning({ isTooLong }: ComposerPartProps): ReactElement | null {
  const { t } = useTranslation('chat');
  if (!isTooLong) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      text={t('errors.message_too_long')}
      style={styles.warning}
    />
  );
}

const styles = StyleSheet.create({ warning: { margin: spacing.sm, marginBottom: 0 } });
