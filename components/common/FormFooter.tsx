import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Banner } from './Banner';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

interface FormFooterProps {
  submitLabel: string;
  /** Passed to `FormError`. */
  errorTexts?: Record<string, string>;
}

/** The enclosing form's errors and submit button, pinned above the keyboard or the screen's edge. */
export function FormFooter({ submitLabel, errorTexts }: FormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { submitCount, isValid } = useFormikContext();
  return (
    <KeyboardStickyView
      // The keyboard covers the bottom inset that `Screen` has already reserved.
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { backgroundColor: colors.background }]}
    >
      <FormError texts={errorTexts} />
      {submitCount > 0 && !isValid && (
        <Banner tone="error" icon="alert-circle-outline" text={t('invalidForm')} />
      )}
      <SubmitButton label={submitLabel} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
