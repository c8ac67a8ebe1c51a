import {
  ABBREVIATION_CATEGORY_LABELS,
  type AbbreviationEntry,
  type AbbreviationSense,
} from '@downroute/aviation';
import { formatEntryText, type TermHistory, useSavedTerms } from '@downroute/client';
import { colors } from '@downroute/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { copyText } from '../notam/sharing';
import { Badge, Button, Column, Divider, EmptyState, Row, Section, showErrorToast, Text } from '../ui';
import { RelatedTermRow } from './RelatedTermRow';

function SenseBlock({ sense, isFirst }: { sense: AbbreviationSense; isFirst: boolean }): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-start">
        <Text variant={isFirst ? 'subheading' : 'body'} selectable style={styles.fill}>
          {sense.meaning}
        </Text>
        <Badge
          label={ABBREVIATION_CATEGORY_LABELS[sense.category]}
          color={isFirst ? colors.gold : colors.textSecondary}
        />
      </Row>
      {sense.explanation !== undefined && (
        <Text variant={isFirst ? 'body' : 'small'} color={colors.textSoft} selectable>
          {sense.explanation}
        </Text>
      )}
    </Column>
  );
}

function TermActions({ entry }: { entry: AbbreviationEntry }): ReactElement {
  const { starred, setStarred } = useSavedTerms();
  const isStarred = starred.includes(entry.abbreviation);
  return (
    <Row>
      <Button
        label={isStarred ? 'Starred' : 'Star'}
        icon={isStarred ? 'star' : 'star-outline'}
        variant="secondary"
        isCompact
        onPress={() => setStarred(entry.abbreviation, !isStarred).catch(showErrorToast)}
        style={styles.fill}
      />
      <Button
        label="Copy"
        icon="copy-outline"
        variant="secondary"
        isCompact
        onPress={() => copyText(formatEntryText(entry))}
        style={styles.fill}
      />
    </Row>
  );
}

/** The content of the glossary sheet and of a tablet's detail pane, below the abbreviation. */
export function TermDetail({ history }: { history: TermHistory }): ReactElement {
  const { entry, senses, relatedTerms, relatedTitle, previousTitle, openRelated, goBack } = history;
  const [firstSense, ...otherSenses] = senses;
  if (!entry || !firstSense) {
    return (
      <EmptyState
        icon="help-outline"
        title="Not in the glossary"
        message="It may be a name, a code or a local abbreviation. Check GEN 2.2 of the country's AIP."
      />
    );
  }
  return (
    <>
      <SenseBlock sense={firstSense} isFirst />
      <TermActions entry={entry} />
      {otherSenses.length > 0 && (
        <Section title="Also means">
          {otherSenses.map((sense, index) => (
            <Fragment key={sense.meaning}>
              {index > 0 && <Divider />}
              <SenseBlock sense={sense} isFirst={false} />
            </Fragment>
          ))}
        </Section>
      )}
      {relatedTerms.length > 0 && (
        <Section title={relatedTitle}>
          <Column>
            {relatedTerms.map((term) => (
              <RelatedTermRow key={term.entry.abbreviation} term={term} onPress={() => openRelated(term)} />
            ))}
          </Column>
        </Section>
      )}
      {previousTitle !== undefined && (
        <Button label={`Back to ${previousTitle}`} icon="arrow-back" variant="text" onPress={goBack} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
