import { createScaleBar } from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '../ui';

export function MapScale({ scale }: { scale: number }): ReactElement {
  const { width, label } = createScaleBar(scale, useSettings().settings.runwayLengthUnit);
  return (
    <Row gap="md" accessible aria-label={`North is up. Scale: ${label}`}>
      <Column align="center">
        <Icon name="caret-up" size={12} color={colors.textSoft} />
        <Text variant="label" color={colors.textSoft} style={styles.text}>
          N
        </Text>
      </Column>
      <Column gap="xxs">
        <Text variant="label" color={colors.textSoft} style={styles.text}>
          {label}
        </Text>
        <View style={[styles.bar, { width }]} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { textTransform: 'none', letterSpacing: 0 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSoft },
});
