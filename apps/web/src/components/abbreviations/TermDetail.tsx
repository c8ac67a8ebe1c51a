import {
  ABBREVIATION_CATEGORY_LABELS,
  type AbbreviationEntry,
  type AbbreviationSense,
} from '@downroute/aviation';
import { formatEntryText, type TermHistory, useSavedTerms } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoArrowBack, IoCopyOutline, IoHelpOutline, IoStar, IoStarOutline } from 'react-icons/io5';

import { copyText } from '../../services/clipboard';
import { Badge, Button, Column, EmptyState, Row, Section, showErrorToast, Text } from '../ui';
import { TermButton } from './TermSummary';

function SenseBlock({ sense, isFirst }: { sense: AbbreviationSense; isFirst?: boolean }): ReactElement {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant={isFirst ? 'subheading' : 'body'}>{sense.meaning}</Text>
        <Badge
          label={ABBREVIATION_CATEGORY_LABELS[sense.category]}
          color={isFirst ? colors.gold : colors.textSoft}
        />
      </Row>
      {sense.explanation && (
        <Text as="p" variant={isFirst ? 'body' : 'small'} color={colors.textSoft}>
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
        icon={isStarred ? IoStar : IoStarOutline}
        variant="secondary"
        onClick={() => setStarred(entry.abbreviation, !isStarred).catch(showErrorToast)}
      />
      <Button
        label="Copy"
        icon={IoCopyOutline}
        variant="secondary"
        onClick={() => copyText(formatEntryText(entry))}
      />
    </Row>
  );
}

export function TermDetail({ history }: { history: TermHistory }): ReactElement {
  const { entry, senses, relatedTerms, relatedTitle, previousTitle, openRelated, goBack } = history;
  const [firstSense, ...otherSenses] = senses;
  if (!entry || !firstSense) {
    return (
      <EmptyState
        icon={IoHelpOutline}
        title="Not in the glossary"
        message="It may be a name, a code or a local abbreviation. Check GEN 2.2 of the country's AIP."
      />
    );
  }
  return (
    <Column gap="lg">
      <SenseBlock sense={firstSense} isFirst />
      <TermActions entry={entry} />
      {otherSenses.length > 0 && (
        <Section title="Also means">
          {otherSenses.map((sense) => (
            <SenseBlock key={sense.meaning} sense={sense} />
          ))}
        </Section>
      )}
      {relatedTerms.length > 0 && (
        <Section title={relatedTitle}>
          <Column>
            {relatedTerms.map((term) => (
              <TermButton key={term.entry.abbreviation} term={term} onOpen={openRelated} />
            ))}
          </Column>
        </Section>
      )}
      {previousTitle && (
        <Button label={`Back to ${previousTitle}`} icon={IoArrowBack} variant="text" onClick={goBack} />
      )}
    </Column>
  );
}
