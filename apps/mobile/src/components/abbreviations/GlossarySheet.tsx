import {
  hideGlossaryTerm,
  type TermSelection,
  useShownGlossaryTerm,
  useTermHistory,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { Sheet } from '../ui';
import { TermDetail } from './TermDetail';

function TermSheet({ selection, isVisible }: { selection: TermSelection; isVisible: boolean }): ReactElement {
  const history = useTermHistory(selection);
  return (
    <Sheet isVisible={isVisible} title={history.title} onClose={hideGlossaryTerm}>
      <TermDetail history={history} />
    </Sheet>
  );
}

/** The sheet that `showGlossaryTerm` opens. It loads the glossary only then. */
export function GlossarySheet(): ReactElement | null {
  const { selection, isVisible } = useShownGlossaryTerm();
  return selection ? <TermSheet selection={selection} isVisible={isVisible} /> : null;
}
