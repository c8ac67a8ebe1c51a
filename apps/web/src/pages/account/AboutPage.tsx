import { DATA_CREDITS, NAVIGATION_WARNING } from '@downroute/client';
import type { ReactElement } from 'react';

import { Card, ListRow, Notice, Page, Section } from '../../components/ui';

export function AboutPage(): ReactElement {
  return (
    <Page title="About" backTo="/settings" isNarrow>
      <Notice tone="warning" {...NAVIGATION_WARNING} />
      <Section title="Data credits">
        <Card isFlush>
          {DATA_CREDITS.map(({ subject, credit }) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </Card>
      </Section>
    </Page>
  );
}
