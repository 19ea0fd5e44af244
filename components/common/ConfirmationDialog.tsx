import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import type { DialogOptions } from '@/hooks/use-overlays';

import { Button } from './Button';
import { DialogFrame } from './DialogFrame';

interface ConfirmationDialogProps extends DialogOptions {
  hasCancelButton: boolean;
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive,
  hasCancelButton,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <DialogFrame
      icon={icon}
      tint={isDestructive ? colors.error : undefined}
      title={title}
      onDismiss={() => onClose(false)}
      actions={
        <>
          {hasCancelButton && (
            <Button
              variant="neutral"
              label={t('actions.cancel')}
              onPress={() => onClose(false)}
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'contrast'}
            label={confirmLabel ?? t('actions.ok')}
            onPress={() => onClose(true)}
            style={styles.button}
          />
        </>
      }
    >
      <Text variant="bodyLarge" style={[styles.message, { color: colors.onSurfaceVariant }]}>
        {message}
      </Text>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  button: { flexGrow: 1, minWidth: '45%' },
});
