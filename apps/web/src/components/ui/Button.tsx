import type { ButtonHTMLAttributes, ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { Link } from 'react-router';

import styles from './Button.module.css';

interface ButtonProps extends Omit<ButtonHTMLAttributes<HTMLButtonElement>, 'onClick' | 'children'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'gold' | 'danger' | 'text';
  icon?: IconType;
  /** Keeps the label for screen readers and the tooltip only. */
  isIconOnly?: boolean;
  isLoading?: boolean;
  /** Makes the button a link. */
  to?: string;
  /** May be asynchronous; it must handle its own errors. */
  onClick?: () => unknown;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isIconOnly,
  isLoading,
  to,
  onClick,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const sharedProps = {
    className: `${styles.button} ${styles[variant]} ${isIconOnly ? styles.iconOnly : ''}`,
    ...(isIconOnly && { 'aria-label': label, title: label }),
    'data-screen-only': true,
    children: (
      <>
        {isLoading ? <span className={styles.spinner} /> : Icon && <Icon aria-hidden size={18} />}
        {!isIconOnly && label}
      </>
    ),
  };
  if (to !== undefined) return <Link to={to} {...sharedProps} />;
  return (
    <button
      type="button"
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      onClick={() => void onClick?.()}
      {...sharedProps}
      {...props}
    />
  );
}
