import type { ReactElement } from 'react';

import styles from './Glossary.module.css';

interface AlphabetIndexProps {
  letters: string[];
  selectedLetter?: string;
  onSelect: (letter: string) => void;
}

export function AlphabetIndex({ letters, selectedLetter, onSelect }: AlphabetIndexProps): ReactElement {
  return (
    <div role="group" aria-label="Initial letter" className={styles.alphabet}>
      {letters.map((letter) => (
        <button
          key={letter}
          type="button"
          aria-pressed={letter === selectedLetter}
          onClick={() => onSelect(letter)}
        >
          {letter}
        </button>
      ))}
    </div>
  );
}
