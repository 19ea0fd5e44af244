import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';

/** The main action of a list, pinned beneath it. */
export function AddButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button icon="plus" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
