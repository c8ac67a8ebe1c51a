import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

import { IconTile } from './Badge';
import styles from './Card.module.css';
import { Column, Section } from './Layout';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a link. */
  to?: string;
  /** Colors the border. */
  color?: string;
  /** Removes the padding, and separates the children with dividers. */
  isFlush?: boolean;
  className?: string;
}

export function Card({ to, color, isFlush, className = '', children }: CardProps): ReactElement {
  const props = {
    className: `${styles.card} ${isFlush ? styles.flush : styles.padded} ${className}`,
    style: { borderColor: color && `color-mix(in srgb, ${color} 40%, transparent)` },
    children,
  };
  return to === undefined ? <div {...props} /> : <Link to={to} {...props} />;
}

interface HeroCardProps extends Pick<CardProps, 'children' | 'to' | 'color'> {
  label: string;
  detail?: string;
  /** Reaches the edges; usually a `StatRow`. */
  footer?: ReactNode;
}

export function HeroCard({
  label,
  detail,
  footer,
  color = colors.accent,
  to,
  children,
}: HeroCardProps): ReactElement {
  return (
    <Card isFlush to={to} color={color} className={color === colors.accent ? styles.hero : undefined}>
      <div className={styles.padded}>
        <Section
          title={label}
          color={color}
          action={
            detail && (
              <Text variant="label" color={colors.textSoft}>
                {detail}
              </Text>
            )
          }
        />
        {children}
      </div>
      {footer}
    </Card>
  );
}

export interface Stat {
  label: string;
  value: string;
  note?: string;
  color?: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <dl className={styles.stats}>
      {stats.map(({ label, value, note, color }) => (
        <div key={label}>
          <Text as="dt" variant="label" color={colors.gold}>
            {label}
          </Text>
          <Text as="dd" variant="value" color={color}>
            {value}
          </Text>
          {note && (
            <Text as="dd" variant="caption" color={colors.textSoft}>
              {note}
            </Text>
          )}
        </div>
      ))}
    </dl>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconType;
  iconColor?: string;
  trailing?: ReactNode;
  to?: string;
}

/** A row of a flush card. */
export function ListRow({ title, subtitle, icon, iconColor, trailing, to }: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing}
      {to !== undefined && <IoChevronForward aria-hidden color={colors.textSecondary} />}
    </>
  );
  return to === undefined ? (
    <div className={styles.row}>{content}</div>
  ) : (
    <Link to={to} className={styles.row}>
      {content}
    </Link>
  );
}
