import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RadioCard } from '@/components/common/RadioCard';
import { spacing, tints } from '@/constants/theme';
import type { AgentFormValues } from '@/utils/agent-form';

import type { AgentFormSectionProps } from './form-sections';

const KIND_OPTIONS = [
  { kind: 'text', icon: 'message-text-outline', tint: tints.blue },
  { kind: 'image', icon: 'image-outline', tint: tints.pink },
] as const;

/** Shown only while creating an agent, since its kind cannot change. */
export function KindSection({ agent }: AgentFormSectionProps): ReactElement | null {
  const { t } = useTranslation(['images', 'agents']);
  const [{ value: selectedKind }, , { setValue: setKind }] =
    useField<AgentFormValues['kind']>('kind');
  if (agent) return null;

  return (
    <View role="radiogroup" aria-label={t('kind.title')} style={styles.options}>
      <Text variant="labelLarge" style={styles.label}>
        {t('kind.title')}
      </Text>
      {KIND_OPTIONS.map(({ kind, icon, tint }) => (
        <RadioCard
          key={kind}
          icon={icon}
          tint={tint}
          title={t(`agents:kinds.${kind}`)}
          description={t(`kind.${kind}`)}
          isSelected={kind === selectedKind}
          onSelect={() => void setKind(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm }, label: { fontWeight: '600' } });
