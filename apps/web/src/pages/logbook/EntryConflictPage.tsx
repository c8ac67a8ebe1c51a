import {
  combineEntries,
  type ConflictOption,
  describeConflict,
  describeFlight,
  type EntryConflict,
  type EntryDifference,
  useClient,
  useOpenedConflict,
} from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoCheckmarkDoneOutline, IoGitCompareOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';

import {
  Button,
  Column,
  EmptyState,
  Grid,
  Notice,
  Page,
  Section,
  showErrorToast,
  showToast,
  Text,
} from '../../components/ui';
import styles from './Logbook.module.css';

interface DifferenceProps {
  difference: EntryDifference;
  choice: ConflictOption | undefined;
  onChange: (option: ConflictOption) => void;
}

function DifferenceChoice({
  difference: { label, options },
  choice,
  onChange,
}: DifferenceProps): ReactElement {
  return (
    <Section title={label}>
      <div role="radiogroup" aria-label={label}>
        <Grid minimumWidth={220}>
          {options.map((option) => (
            <label key={option.source} className={styles.option}>
              <input
                type="radio"
                name={label}
                checked={option === choice}
                onChange={() => onChange(option)}
              />
              <Column fill>
                <Text variant="caption">{option.source}</Text>
                <Text>{option.text || 'Blank'}</Text>
              </Column>
            </label>
          ))}
        </Grid>
      </div>
    </Section>
  );
}

function ConflictReview({ conflict }: { conflict: EntryConflict }): ReactElement {
  const client = useClient();
  const navigate = useNavigate();
  const [choices, setChoices] = useState<Record<string, ConflictOption>>({});
  const { writeId, mine, theirs, differences } = conflict;

  function finishReview(change: Promise<void>): Promise<void> {
    return change.then(() => {
      showToast('Logbook updated');
      return navigate('/logbook');
    }, showErrorToast);
  }

  if (!mine || !theirs) {
    const keepMine = (): Promise<void> => finishReview(client.keepMine(writeId));
    const keepTheirs = (): Promise<void> => finishReview(client.keepTheirs(writeId));
    return (
      <EmptyState
        icon={IoGitCompareOutline}
        title={mine ? 'Edited here, deleted on another device' : 'Deleted here, edited on another device'}
        message="Choose whether this flight stays in your logbook."
      >
        <Button label="Keep the entry" onClick={mine ? keepMine : keepTheirs} />
        <Button label="Delete the entry" variant="danger" onClick={mine ? keepTheirs : keepMine} />
      </EmptyState>
    );
  }

  return (
    <>
      <Notice {...describeConflict(conflict)} />
      {differences.map((difference) => (
        <DifferenceChoice
          key={difference.label}
          difference={difference}
          choice={choices[difference.label]}
          onChange={(option) => setChoices({ ...choices, [difference.label]: option })}
        />
      ))}
      <Button
        label="Save as one entry"
        disabled={!differences.every(({ label }) => label in choices)}
        onClick={() => finishReview(combineEntries(client, conflict, Object.values(choices)))}
      />
    </>
  );
}

export function EntryConflictPage(): ReactElement {
  const conflict = useOpenedConflict(useParams().writeId);
  const entry = conflict?.theirs ?? conflict?.mine;
  return (
    <Page
      title="Review entry"
      subtitle={entry ? describeFlight(entry) : undefined}
      backTo="/logbook"
      isNarrow
    >
      {conflict ? (
        <ConflictReview conflict={conflict} />
      ) : (
        <EmptyState
          icon={IoCheckmarkDoneOutline}
          title="Nothing to review"
          message="This entry is the same on all your devices."
        />
      )}
    </Page>
  );
}
