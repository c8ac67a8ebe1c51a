import { getErrorMessage } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlertCircleOutline,
  IoCheckmarkCircleOutline,
  IoCloudOfflineOutline,
  IoInformationCircleOutline,
  IoWarningOutline,
} from 'react-icons/io5';

import { IconTile } from './Badge';
import { Button } from './Button';
import { Column, Row } from './Layout';
import styles from './States.module.css';
import { Text } from './Text';

const TONES = {
  info: { color: colors.accent, Icon: IoInformationCircleOutline },
  success: { color: colors.success, Icon: IoCheckmarkCircleOutline },
  warning: { color: colors.gold, Icon: IoWarningOutline },
  error: { color: colors.danger, Icon: IoAlertCircleOutline },
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  action?: ReactNode;
}

export function Notice({ title, message, tone = 'info', action }: NoticeProps): ReactElement {
  const { color, Icon } = TONES[tone];
  return (
    <Row gap="md" role={tone === 'error' ? 'alert' : undefined} className={styles.notice} style={{ color }}>
      <Icon aria-hidden size={20} />
      <Column fill>
        <Text variant="strong">{title}</Text>
        {message && <Text variant="small">{message}</Text>}
      </Column>
      {action}
    </Row>
  );
}

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message: string;
  color?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" align="center" className={styles.empty}>
      <IconTile icon={icon} color={color} size={64} />
      <Text as="h2" variant="heading">
        {title}
      </Text>
      <Text as="p" variant="small">
        {message}
      </Text>
      {children && (
        <Row wrap justify="center">
          {children}
        </Row>
      )}
    </Column>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <EmptyState
      icon={IoCloudOfflineOutline}
      color={colors.gold}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" variant="secondary" onClick={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <div key={index} className={styles.skeleton} />
      ))}
    </Column>
  );
}
