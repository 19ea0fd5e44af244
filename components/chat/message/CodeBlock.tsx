import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { CopyButton } from './CopyButton';

interface CodeBlockProps {
  code: string;
  language?: string;
  textStyle?: TextStyle;
}

export function CodeBlock({ code, language, textStyle }: CodeBlockProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors.background }]}>
      <View style={[styles.header, { borderBottomColor: colors.cardBorder }]}>
        <Text
          variant="labelMedium"
          numberOfLines={1}
          style={[styles.language, { color: colors.onSurfaceVariant }]}
        >
          {language || t('code')}
        </Text>
        <CopyButton text={code} label={t('actions.copyCode')} />
      </View>
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.code}>
        <Text selectable style={textStyle}>
          {code}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.code },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
  },
  language: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  code: { padding: spacing.md },
});
