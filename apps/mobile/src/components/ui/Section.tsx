import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  color?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, color, action }: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Text variant="label" role="heading" color={color} style={styles.shrink}>
        {title}
      </Text>
      <View style={styles.rule} />
      {detail !== undefined && (
        <Text variant="caption" style={styles.shrink}>
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  divider: { height: 1, backgroundColor: colors.separator },
});
