import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

import styles from './Badge.module.css';

interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconType;
  isDashed?: boolean;
}

export function Badge({ label, color = colors.accent, icon: Icon, isDashed }: BadgeProps): ReactElement {
  return (
    <span className={styles.badge} style={{ color, border: isDashed ? '1px dashed' : undefined }}>
      {Icon && <Icon aria-hidden />}
      {label}
    </span>
  );
}

export function IconTile({
  icon: Icon,
  color = colors.accent,
  size = 36,
}: {
  icon: IconType;
  color?: string;
  size?: number;
}): ReactElement {
  return (
    <span className={styles.tile} style={{ color, width: size, height: size }}>
      <Icon aria-hidden size={Math.round(size * 0.52)} />
    </span>
  );
}
