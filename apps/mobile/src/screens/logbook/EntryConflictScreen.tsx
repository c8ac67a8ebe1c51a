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
import { colors, createTint, radii, spacing } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LogbookGate } from '../../components/logbook/LogbookGate';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  Notice,
  Row,
  Screen,
  Section,
  showErrorToast,
  showToast,
  Text,
  Touchable,
} from '../../components/ui';

const TITLE = 'Review entry';

interface DifferenceProps {
  difference: EntryDifference;
  choice: ConflictOption | undefined;
  onChange: (option: ConflictOption) => void;
}

function DifferenceChoice({ difference, choice, onChange }: DifferenceProps): ReactElement {
  return (
    <Section title={difference.label}>
      <Column gap="sm" role="radiogroup" aria-label={difference.label}>
        {difference.options.map((option) => (
          <Touchable
            key={option.source}
            role="radio"
            aria-checked={option === choice}
            haptic="selection"
            onPress={() => onChange(option)}
            style={[styles.option, option === choice && createTint(colors.accent)]}
          >
            <Row gap="md">
              <Icon name={option === choice ? 'radio-button-on' : 'radio-button-off'} color={colors.accent} />
              <Column fill>
                <Text variant="caption">{option.source}</Text>
                <Text>{option.text || 'Blank'}</Text>
              </Column>
            </Row>
          </Touchable>
        ))}
      </Column>
    </Section>
  );
}

function ConflictReview({ conflict }: { conflict: EntryConflict }): ReactElement {
  const client = useClient();
  const navigation = useNavigation();
  const [choices, setChoices] = useState<Record<string, ConflictOption>>({});
  const { writeId, mine, theirs, differences } = conflict;
  const entry = mine ?? theirs;

  function finishReview(change: Promise<void>): Promise<void> {
    return change.then(() => {
      showToast('Logbook updated');
      navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true });
    }, showErrorToast);
  }

  if (!mine || !theirs) {
    const keepMine = (): Promise<void> => finishReview(client.keepMine(writeId));
    const keepTheirs = (): Promise<void> => finishReview(client.keepTheirs(writeId));
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="git-compare-outline"
          title={mine ? 'Edited here, deleted on another device' : 'Deleted here, edited on another device'}
          message={entry ? describeFlight(entry) : ''}
        >
          <Button label="Keep the entry" onPress={mine ? keepMine : keepTheirs} />
          <Button label="Delete the entry" variant="danger" onPress={mine ? keepTheirs : keepMine} />
        </EmptyState>
      </Screen>
    );
  }

  const isChosen = differences.every(({ label }) => label in choices);
  return (
    <Screen
      title={TITLE}
      subtitle={describeFlight(theirs)}
      footer={
        <Button
          label="Save as one entry"
          disabled={!isChosen}
          onPress={() => finishReview(combineEntries(client, conflict, Object.values(choices)))}
        />
      }
    >
      <Notice icon="git-compare-outline" {...describeConflict(conflict)} />
      {differences.map((difference) => (
        <DifferenceChoice
          key={difference.label}
          difference={difference}
          choice={choices[difference.label]}
          onChange={(option) => setChoices({ ...choices, [difference.label]: option })}
        />
      ))}
    </Screen>
  );
}

export function EntryConflictScreen({ route }: StaticScreenProps<{ writeId: string }>): ReactElement {
  const conflict = useOpenedConflict(route.params.writeId);
  return (
    <LogbookGate>
      {conflict ? (
        <ConflictReview conflict={conflict} />
      ) : (
        <Screen title={TITLE}>
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to review"
            message="This entry is the same on all your devices."
          />
        </Screen>
      )}
    </LogbookGate>
  );
}

const styles = StyleSheet.create({
  option: {
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
