import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AgentAvatar } from '@/components/agents/AgentAvatar';
import { FormField } from '@/components/common/FormField';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { AGENT_ICONS } from '@/utils/agent-form';

export function IdentitySection(): ReactElement {
  const { t } = useTranslation('agents');
  const { colors } = useAppTheme();
  const [{ value: selectedIcon }, , { setValue: setIcon }] = useField<string>('icon');
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View style={styles.section}>
      <View style={styles.nameRow}>
        <AgentAvatar icon={selectedIcon} size={78} />
        <View style={styles.name}>
          <FormField
            name="name"
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            autoCapitalize="words"
            returnKeyType="done"
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={t('form.icon')} style={styles.icons}>
        {AGENT_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            label={icon}
            aria-checked={icon === selectedIcon}
            onPress={() => void setIcon(icon)}
            style={[
              styles.option,
              { backgroundColor: colors.surfaceVariant },
              icon === selectedIcon && selectedStyle,
            ]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {icon}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  nameRow: { flexDirection: 'row', gap: spacing.lg },
  name: { flex: 1 },
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '14%',
    flexGrow: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  emoji: { fontSize: 22 },
});
