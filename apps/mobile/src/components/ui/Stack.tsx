import { spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Two columns on a tablet; one above the other on a phone. */
export function SplitColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Column gap={isTablet ? 'xl' : 'lg'} style={isTablet && styles.row}>
      <Column gap="lg" fill={isTablet}>
        {first}
      </Column>
      <Column gap="lg" fill={isTablet}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
