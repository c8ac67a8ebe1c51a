import { type ReactElement, useId } from 'react';

import styles from './Choice.module.css';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  appearance?: 'chips' | 'segments';
}

/** A single choice, as radio buttons that the arrow keys move between. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  appearance = 'chips',
}: ChoiceProps<Value>): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles[appearance]} data-screen-only>
      {options.map((option) => (
        <label key={option.label} className={styles.option}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
