import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useDraft } from '@/hooks/chat/use-draft';
import { useSuggestedRequests } from '@/hooks/templates/use-agent-templates';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';

/** A tap puts the request in the composer, unsent. They are hidden while it holds text. */
export function SuggestedRequests({ agent }: { agent: AgentPublic }): ReactElement | null {
  const { t } = useTranslation('templates');
  const { colors } = useAppTheme();
  const requests = useSuggestedRequests(agent);
  const { draft, updateDraft } = useDraft(agent.id);
  if (isAgentReadOnly(agent) || draft.text !== '') return null;

  return (
    <View style={styles.list}>
      {requests.map((text) => (
        <Touchable
          key={text}
          label={text}
          accessibilityHint={t('suggestionHint')}
          onPress={() => updateDraft(() => ({ text }))}
          style={[styles.request, { borderColor: colors.outlineVariant }]}
        >
          <Text variant="bodyMedium" style={styles.text}>
            {text}
          </Text>
          <Icon name="arrow-bottom-left" size={18} color={colors.primary} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  request: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
