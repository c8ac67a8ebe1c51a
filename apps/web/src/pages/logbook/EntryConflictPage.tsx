import {
  type ConflictOption,
  describeFlight,
  type EntryConflict,
  type EntryDifference,
  useConflictReview,
  useOpenedConflict,
} from '@downroute/client';
import type { ReactElement } from 'react';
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
  const navigate = useNavigate();
  const review = useConflictReview(conflict);
  const { title, message } = review;

  function finishReview(change: Promise<void>): Promise<void> {
    return change.then(() => {
      showToast('Logbook updated');
      return navigate('/logbook');
    }, showErrorToast);
  }

  if (review.isDeletion) {
    return (
      <EmptyState icon={IoGitCompareOutline} title={title} message={message}>
        <Button label="Keep the entry" onClick={() => finishReview(review.keepEntry())} />
        <Button
          label="Delete the entry"
          variant="danger"
          onClick={() => finishReview(review.deleteEntry())}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <Notice title={title} message={message} />
      {conflict.differences.map((difference) => (
        <DifferenceChoice
          key={difference.label}
          difference={difference}
          choice={review.choices[difference.label]}
          onChange={(option) => review.chooseOption(difference.label, option)}
        />
      ))}
      <Button
        label="Save as one entry"
        disabled={!review.hasAllChoices}
        onClick={() => finishReview(review.saveChoices())}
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
