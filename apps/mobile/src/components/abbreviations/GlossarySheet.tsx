import { type TermSelection, useTermHistory } from '@downroute/client';
import { type ReactElement, useEffect } from 'react';

import { hideGlossaryTerm, useGlossaryStore } from '../../store/glossary';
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
  const { selection, isVisible } = useGlossaryStore();
  useEffect(() => () => useGlossaryStore.setState(useGlossaryStore.getInitialState(), true), []);
  return selection ? <TermSheet selection={selection} isVisible={isVisible} /> : null;
}
