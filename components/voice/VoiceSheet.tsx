import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useVoicePreview, useVoices } from '@/hooks/voice/use-voices';

export interface VoiceChoiceProps {
  title: string;
  /** Null selects the default, which `defaultLabel` names and `defaultVoiceId` speaks. */
  voiceId: string | null;
  defaultLabel: string;
  defaultVoiceId: string | null;
  onChange: (voiceId: string | null) => void;
}

export function VoiceSheet({
  title,
  voiceId,
  defaultLabel,
  defaultVoiceId,
  onChange,
  onClose,
}: VoiceChoiceProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('voice');
  const { colors } = useAppTheme();
  const { voices, isLoading, findVoice } = useVoices();
  const playSample = useVoicePreview();
  const selectedId = findVoice(voiceId)?.id ?? null;

  function renderOption(id: string | null, name: string, region?: string): ReactElement {
    const isSelected = id === selectedId;
    const regionName = region && t(`regions.${region}`, { defaultValue: region });
    return (
      <View
        key={id}
        style={[
          styles.option,
          { borderColor: isSelected ? colors.primary : colors.outlineVariant },
        ]}
      >
        <Touchable
          role="radio"
          aria-checked={isSelected}
          label={name}
          accessibilityHint={regionName}
          onPress={() => {
            onChange(id);
            onClose();
          }}
          style={styles.choice}
        >
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? colors.primary : colors.outline}
          />
          <View style={styles.texts}>
            <Text variant="titleMedium">{name}</Text>
            {regionName !== undefined && (
              <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {regionName}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="play"
          label={t('picker.preview', { name })}
          color={colors.onPrimaryContainer}
          backgroundColor={colors.primaryContainer}
          onPress={() => playSample(id ?? defaultVoiceId)}
        />
      </View>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {renderOption(null, defaultLabel)}
      {voices.map(({ id, name, locale }) => renderOption(id, name, locale.split('-')[1]))}
      {isLoading && <LoadingState />}
      {!isLoading && voices.length === 0 && (
        <Banner icon="information-outline" text={t('picker.empty')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  choice: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
});
