import {
  type ConflictOption,
  describeFlight,
  type EntryConflict,
  type EntryDifference,
  useConflictReview,
  useOpenedConflict,
} from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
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
  const navigation = useNavigation();
  const review = useConflictReview(conflict);
  const { title, message } = review;
  const entry = conflict.theirs ?? conflict.mine;
  const flightText = entry && <Text variant="strong">{describeFlight(entry)}</Text>;

  function finishReview(change: Promise<void>): Promise<void> {
    return change.then(() => {
      showToast('Logbook updated');
      navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true });
    }, showErrorToast);
  }

  if (review.isDeletion) {
    return (
      <Screen title={TITLE}>
        {flightText}
        <EmptyState icon="git-compare-outline" title={title} message={message}>
          <Button label="Keep the entry" onPress={() => finishReview(review.keepEntry())} />
          <Button
            label="Delete the entry"
            variant="danger"
            onPress={() => finishReview(review.deleteEntry())}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save as one entry"
          disabled={!review.hasAllChoices}
          onPress={() => finishReview(review.saveChoices())}
        />
      }
    >
      {flightText}
      <Notice icon="git-compare-outline" title={title} message={message} />
      {conflict.differences.map((difference) => (
        <DifferenceChoice
          key={difference.label}
          difference={difference}
          choice={review.choices[difference.label]}
          onChange={(option) => review.chooseOption(difference.label, option)}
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
