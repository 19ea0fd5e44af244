import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ThemedTextInput } from '@/components/common/ThemedTextInput';
import { MIN_TARGET_SIZE, radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { navigateBack } from '@/utils/navigation';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({ text, onChangeText }: SearchBarProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useAppTheme();
  const input = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common:actions.back')} onPress={navigateBack} />
      <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="magnify" size={20} />
        <ThemedTextInput
          ref={input}
          aria-label={t('placeholder')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"

          placeholderTextColor={colors.onSurfaceVariant}

          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close" size={20} label={t('clear')} onPress={clearText} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    fontSize: 16,
  },
});
