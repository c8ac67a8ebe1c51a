import { DATA_CREDITS, NAVIGATION_WARNING } from '@downroute/client';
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
      <Notice tone="warning" {...NAVIGATION_WARNING} />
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
