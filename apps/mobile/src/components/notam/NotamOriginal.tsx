import { type DecodedNotam, listNotamDetails } from '@downroute/aviation';
import { colors, fontSizes, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '../ui';

export function NotamRawText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.box}>
      <Text variant="mono" selectable style={styles.rawText}>
        {text}
      </Text>
    </View>
  );
}

/** The notice as published, above its validity and Q line in words. */
export function NotamOriginal({ notam }: { notam: DecodedNotam }): ReactElement {
  return (
    <Column gap="md">
      <NotamRawText text={notam.rawText} />
      <Column gap="xs">
        {listNotamDetails(notam).map(({ label, value }) => (
          <Row key={label} align="baseline" accessible>
            <Text variant="label" color={colors.gold} style={styles.label}>
              {label}
            </Text>
            <Text variant="small" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.page },
  rawText: { fontSize: fontSizes.caption, lineHeight: 18 },
  label: { minWidth: 84 },
  value: { flex: 1 },
});
