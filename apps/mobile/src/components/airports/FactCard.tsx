import type { Fact } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, StatRow } from '../ui';

export function getFactColor({ tone }: Fact): string | undefined {
  return tone && (tone === 'warning' ? colors.gold : colors.danger);
}

export function FactRow({ facts }: { facts: readonly Fact[] }): ReactElement {
  return <StatRow stats={facts.map((fact) => ({ ...fact, color: getFactColor(fact) }))} />;
}

export function FactCard({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Card isFlush>
      <View style={styles.content}>
        <FactRow facts={facts} />
      </View>
    </Card>
  );
}

// Hides the row's top border behind the card's own.
const styles = StyleSheet.create({ content: { marginTop: -1 } });
