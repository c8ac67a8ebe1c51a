import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type Stat, StatRow } from '../ui';

export function FactCard({ facts }: { facts: readonly Stat[] }): ReactElement {
  return (
    <Card isFlush>
      <View style={styles.content}>
        <StatRow stats={facts} />
      </View>
    </Card>
  );
}

// Hides the row's top border behind the card's own.
const styles = StyleSheet.create({ content: { marginTop: -1 } });
