import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useErrorText } from '@/hooks/use-error-text';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';

export interface FormFieldProps extends Omit<TextInputProps, 'value' | 'onChangeText' | 'style'> {
  /** The key of a string value in the enclosing `FormikProvider`. */
  name: string;
  label: string;
  hint?: string;
  /** Starts a multiline field at the height of one line. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

const SECRET_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A labelled text field with its validation error beneath it. */
export function FormField({
  name,
  label,
  hint,
  isCompact,
  secureTextEntry,
  ...props
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const getErrorText = useErrorText();
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  // A field that was only passed through is not reported until the form is submitted.
  const errorText =
    error && touched && (value !== '' || submitCount > 0) ? getErrorText(error) : undefined;
  useVoiceOverAnnouncement(errorText);
  const helperText = errorText ?? hint;
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: errorText ? colors.error : validBorderColor,
          },
        ]}
      >
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={helperText}
          value={value}
          onChangeText={(text) => void setValue(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            void setTouched(true);
          }}
          secureTextEntry={secureTextEntry && !isRevealed}

          style={[
            styles.input,
            props.multiline && styles.multilineInput,
            props.multiline && !isCompact && styles.tallInput,
          ]}
          {...(secureTextEntry && SECRET_INPUT_PROPS)}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            color={colors.onSurfaceVariant}
            label={t(isRevealed ? 'actions.hideText' : 'actions.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {helperText !== undefined && (
        <Text
          variant="bodySmall"
          accessibilityLiveRegion={errorText ? 'polite' : 'none'}
          style={{ color: errorText ? colors.error : colors.onSurfaceVariant }}
        >
          {helperText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontWeight: '600' },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: 16,
  },
  tallInput: { minHeight: 132 },
  multilineInput: { maxHeight: 240, lineHeight: 22, textAlignVertical: 'top' },
});
