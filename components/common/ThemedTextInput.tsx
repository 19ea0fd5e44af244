import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';

export function ThemedTextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.outline}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS tints its cursor with this colour; Android fills the selection with it, fully opaque.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.userBubble}
      style={[{ color: colors.onSurface }, style]}
      {...props}
    />
  );
}
