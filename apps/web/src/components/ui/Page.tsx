import type { ReactElement, ReactNode } from 'react';
import { IoChevronBack, IoWarningOutline } from 'react-icons/io5';

import { Button } from './Button';
import { Column, Row } from './Layout';
import styles from './Page.module.css';
import { Text } from './Text';

interface PageProps {
  title: string;
  subtitle?: string;
  /** The path of the parent page. */
  backTo?: string;
  actions?: ReactNode;
  /** For forms and long text. */
  isNarrow?: boolean;
  hasDisclaimer?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  backTo,
  actions,
  isNarrow,
  hasDisclaimer,
  children,
}: PageProps): ReactElement {
  return (
    <div className={`${styles.page} ${isNarrow ? styles.narrow : ''}`}>
      <title>{`${title} · Downroute`}</title>
      <Row wrap gap="md">
        {backTo !== undefined && (
          <Button label="Back" icon={IoChevronBack} variant="secondary" isIconOnly to={backTo} />
        )}
        <Column className={styles.heading}>
          <Text as="h1" variant="display">
            {title}
          </Text>
          {subtitle && <Text variant="small">{subtitle}</Text>}
        </Column>
        {actions}
      </Row>
      {children}
      {hasDisclaimer && (
        <Row gap="xs" justify="center" className={styles.disclaimer}>
          <IoWarningOutline aria-hidden />
          Not for navigational use. Check official sources.
        </Row>
      )}
    </div>
  );
}
