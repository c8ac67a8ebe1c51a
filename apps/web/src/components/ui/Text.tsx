import type { HTMLAttributes, ReactElement } from 'react';

import styles from './Text.module.css';

type Variant =
  | 'hero'
  | 'display'
  | 'title'
  | 'heading'
  | 'subheading'
  | 'strong'
  | 'body'
  | 'small'
  | 'caption'
  | 'label'
  | 'mono'
  | 'value'
  | 'largeValue'
  | 'code'
  | 'clock'
  | 'largeClock';

interface TextProps extends HTMLAttributes<HTMLElement> {
  variant?: Variant;
  as?: 'span' | 'p' | 'h1' | 'h2' | 'h3' | 'dt' | 'dd';
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  as: Element = 'span',
  color,
  align,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <Element
      className={`${styles.text} ${styles[variant]} ${className}`}
      style={{ color, textAlign: align, ...style }}
      {...props}
    />
  );
}
