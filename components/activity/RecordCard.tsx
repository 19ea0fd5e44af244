import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';

import { RejectedEditBanner } from './RejectedEditBanner';

interface RecordCardProps {
  recordId: string;
  title: string;
  titleStyle?: StyleProp<TextStyle>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Spans the card beneath the title and its details. */
  footer?: ReactNode;
  onPress?: () => void;
  /** Lines of detail beneath the title. */
  children?: ReactNode;
}

/** A row of the Activity and Notes lists. */
export function RecordCard({
  recordId,
  title,
  titleStyle,
  leading,
  trailing,
  footer,
  onPress,
  children,
}: RecordCardProps): ReactElement {
  const texts = (
    <>
      <Text variant="titleMedium" numberOfLines={3} style={titleStyle}>
        {title}
      </Text>
      {children}
    </>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {leading}
        {onPress ? (
          // With no label of its own, a screen reader announces the title and every detail.
          <Touchable label={title} aria-label={undefined} onPress={onPress} style={styles.texts}>
            {texts}
          </Touchable>
        ) : (
          <View style={styles.texts}>{texts}</View>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <RejectedEditBanner recordId={recordId} />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: spacing.xs },
  trailing: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
