import type { spacing } from '@downroute/theme';
import type { CSSProperties, HTMLAttributes, ReactElement, ReactNode } from 'react';

import styles from './Layout.module.css';
import { Text } from './Text';

interface StackProps extends HTMLAttributes<HTMLDivElement> {
  gap?: keyof typeof spacing;
  align?: CSSProperties['alignItems'];
  justify?: CSSProperties['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  className = '',
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    gap: gap && `var(--spacing-${gap})`,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <div className={`${styles.stack} ${className}`} style={{ ...layout, ...style }} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : undefined, ...style }}
      {...props}
    />
  );
}

/** Equal columns, as many as fit at `minimumWidth` pixels each. */
export function Grid({
  minimumWidth = 360,
  children,
}: {
  minimumWidth?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <div
      className={styles.grid}
      style={{ gridTemplateColumns: `repeat(auto-fit, minmax(min(${minimumWidth}px, 100%), 1fr))` }}
    >
      {children}
    </div>
  );
}

interface SectionProps {
  title: string;
  detail?: string;
  color?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, detail, color, action, children }: SectionProps): ReactElement {
  return (
    <section className={styles.section}>
      <Row>
        <Text as="h2" variant="label" color={color}>
          {title}
        </Text>
        <span className={styles.rule} />
        {detail && <Text variant="caption">{detail}</Text>}
        {action}
      </Row>
      {children}
    </section>
  );
}
