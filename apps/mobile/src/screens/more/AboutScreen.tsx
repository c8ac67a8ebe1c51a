import { DATA_CREDITS } from '@downroute/client';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Column, ListGroup, ListRow, Notice, Screen, Section, Text, Wordmark } from '../../components/ui';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <Column gap="xs" align="center">
        <Wordmark />
        <Text variant="caption">Version {Constants.expoConfig?.version}</Text>
      </Column>
      <Notice
        tone="warning"
        title="Not for navigational use"
        message="Plan and fly with official sources and your operator's manuals. Duty limits and decodings here are advisory."
      />
      <Section title="Data credits">
        <ListGroup>
          {DATA_CREDITS.map(({ subject, credit }) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
