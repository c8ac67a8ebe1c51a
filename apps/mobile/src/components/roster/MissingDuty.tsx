import type { ReactElement } from 'react';

import { Screen } from '../ui';
import { EmptyRoster } from './EmptyRoster';

/** The screen for a link to a duty that was deleted or is not downloaded yet. */
export function MissingDuty(): ReactElement {
  return (
    <Screen title="Duty">
      <EmptyRoster
        title="This duty is not in your roster"
        message="It was deleted, or an import removed it."
      />
    </Screen>
  );
}
