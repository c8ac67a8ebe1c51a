import { DATA_CREDITS } from '@downroute/client';
import type { ReactElement } from 'react';

import { Card, ListRow, Notice, Page, Section } from '../../components/ui';

export function AboutPage(): ReactElement {
  return (
    <Page title="About" backTo="/settings" isNarrow>
      <Notice
        tone="warning"
        title="Not for navigational use"
        message="Plan and fly with official sources and your operator's manuals. Duty limits and decodings here are advisory."
      />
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
