import { hideGlossaryTerm, type TermSelection, useTermHistory } from '@downroute/client';
import type { ReactElement } from 'react';

import { Dialog } from '../ui';
import { TermDetail } from './TermDetail';

export function TermDialog({ selection }: { selection: TermSelection }): ReactElement {
  const history = useTermHistory(selection);
  return (
    <Dialog title={history.title} onClose={hideGlossaryTerm}>
      <TermDetail history={history} />
    </Dialog>
  );
}
