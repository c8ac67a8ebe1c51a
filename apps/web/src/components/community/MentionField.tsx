import { describePilot, type MentionText, useMentionInput } from '@downroute/client';
import { type KeyboardEvent, type ReactElement, useId, useLayoutEffect, useRef, useState } from 'react';
import type { Control } from 'react-hook-form';

import { Card, Column, TextField } from '../ui';
import { PilotSummary } from './Byline';
import styles from './Post.module.css';

interface MentionFieldProps<Values extends { body: MentionText }> {
  control: Control<Values>;
  label: string;
  rows: number;
}

/** A text area that suggests pilots after "@". The arrow keys, Enter and Escape work the list. */
export function MentionField<Values extends { body: MentionText }>({
  control,
  label,
  rows,
}: MentionFieldProps<Values>): ReactElement {
  const input = useMentionInput(control);
  const { text, caret } = input;
  const listId = useId();
  const textArea = useRef<HTMLInputElement & HTMLTextAreaElement>(null);
  const isMentionInserted = useRef(false);
  /** Null after Escape. */
  const [activeIndex, setActiveIndex] = useState<number | null>(0);
  const suggestions = activeIndex === null ? [] : input.suggestions;
  const activePilot = suggestions[activeIndex ?? 0];

  useLayoutEffect(() => {
    if (isMentionInserted.current) textArea.current?.setSelectionRange(caret, caret);
    isMentionInserted.current = false;
  }, [text, caret]);

  const choosePilot: typeof input.choosePilot = (pilot) => {
    isMentionInserted.current = true;
    input.choosePilot(pilot);
  };

  function handleKey(event: KeyboardEvent<HTMLInputElement | HTMLTextAreaElement>): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
      return event.currentTarget.form?.requestSubmit();
    if (!activePilot || activeIndex === null) return;
    if (event.key === 'ArrowDown') setActiveIndex((activeIndex + 1) % suggestions.length);
    else if (event.key === 'ArrowUp')
      setActiveIndex((activeIndex + suggestions.length - 1) % suggestions.length);
    else if (event.key === 'Escape') setActiveIndex(null);
    else if (event.key === 'Enter') choosePilot(activePilot);
    else return;
    event.preventDefault();
  }

  return (
    <Column gap="xs">
      <TextField
        ref={textArea}
        label={label}
        hint="Type @ to mention a pilot. Ctrl+Enter sends."
        error={input.error}
        rows={rows}
        value={text}
        aria-autocomplete="list"
        aria-controls={activePilot && listId}
        aria-activedescendant={activePilot && `${listId}-${activePilot.id}`}
        onChange={(newText) => {
          setActiveIndex(0);
          input.changeText(newText);
        }}
        onSelect={({ currentTarget }) => input.trackSelection(currentTarget.selectionStart ?? 0)}
        onKeyDown={handleKey}
      />
      {suggestions.length > 0 && (
        <Card isFlush>
          {/* Preventing the default keeps the focus in the text area. */}
          <div id={listId} role="listbox" aria-label="Pilots" onMouseDown={(event) => event.preventDefault()}>
            {suggestions.map((pilot) => (
              <div
                key={pilot.id}
                id={`${listId}-${pilot.id}`}
                role="option"
                aria-selected={pilot === activePilot}
                className={styles.option}
                onClick={() => choosePilot(pilot)}
              >
                <PilotSummary pilot={pilot} detail={describePilot(pilot)} />
              </div>
            ))}
          </div>
        </Card>
      )}
    </Column>
  );
}
