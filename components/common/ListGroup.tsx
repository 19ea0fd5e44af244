import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Section, type SectionProps } from './Section';

/** A captioned card of `ListRow`s. */
export function ListGroup({ title, children }: SectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // Every row has a top divider, since any row may render nothing. This clips the first one.
  rows: { marginTop: -1 },
});
