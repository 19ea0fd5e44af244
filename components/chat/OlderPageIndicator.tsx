import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { shadow, spacing } from '@/constants/theme';

interface OlderPageIndicatorProps {
  isLoading: boolean;
  hasFailed: boolean;
  onPress: () => void;
}

/**
 * Floats over the start of the list. The space of a list header would go to an unmeasured row of the
 * older page, and FlashList would anchor to that row and move the visible ones.
 */
export function OlderPageIndicator({
  isLoading,
  hasFailed,
  onPress,
}: OlderPageIndicatorProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Button
      variant="tonal"
      label={t(hasFailed ? 'olderPage.retry' : 'olderPage.load')}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    maxWidth: '90%',
    boxShadow: shadow.composer,
  },
});
