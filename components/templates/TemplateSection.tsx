import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { AgentFormSectionProps } from '@/components/agents/form/form-sections';
import { Touchable } from '@/components/common/Touchable';
import { AGENT_TEMPLATES } from '@/constants/agent-templates';
import { radius, spacing } from '@/constants/theme';
import { useTemplatePicker } from '@/hooks/templates/use-agent-templates';
import { useAppTheme } from '@/hooks/use-app-theme';

export function TemplateSection({ agent }: AgentFormSectionProps): ReactElement | null {
  const { t } = useTranslation('templates');
  const { colors } = useAppTheme();
  const { selectedTemplate, applyTemplate } = useTemplatePicker();
  if (agent) return null;

  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.section}>
      <Text variant="labelLarge" style={styles.label}>
        {t('title')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.track}
        contentContainerStyle={styles.cards}
      >
        {AGENT_TEMPLATES.map((template) => {
          const isSelected = template === selectedTemplate;
          const borderColor = isSelected ? colors.primary : colors.cardBorder;
          return (
            <Touchable
              key={template.id}
              role="radio"
              label={t(`items.${template.id}.name`)}
              accessibilityHint={t(`items.${template.id}.description`)}
              aria-checked={isSelected}
              onPress={() => applyTemplate.run(template)}
              style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {template.icon}
              </Text>
              <Text variant="labelLarge" style={styles.label}>
                {t(`items.${template.id}.name`)}
              </Text>
              <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {t(`items.${template.id}.description`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { fontWeight: '600' },
  track: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { width: 156, gap: 2, padding: spacing.md, borderWidth: 2, borderRadius: radius.card },
  emoji: { fontSize: 24, lineHeight: 32 },
});
