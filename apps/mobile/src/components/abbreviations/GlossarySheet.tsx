import {
  hideGlossaryTerm,
  type TermSelection,
  useShownGlossaryTerm,
  useTermHistory,
} from '@downroute/client';
import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { Sheet } from '../ui';
import { TermDetail } from './TermDetail';

const useNestingStore = create(() => ({ hasNestedSheet: false }));

function TermSheet({ selection, isVisible }: { selection: TermSelection; isVisible: boolean }): ReactElement {
  const history = useTermHistory(selection);
  return (
    <Sheet isVisible={isVisible} title={history.title} onClose={hideGlossaryTerm}>
      <TermDetail history={history} />
    </Sheet>
  );
}

/**
 * The sheet that `showGlossaryTerm` opens. It loads the glossary only then. iOS presents a modal only from
 * the topmost one, so a sheet that has glossary links mounts its own with `isNested`.
 */
export function GlossarySheet({ isNested = false }: { isNested?: boolean }): ReactElement | null {
  const { selection, isVisible } = useShownGlossaryTerm();
  const hasNestedSheet = useNestingStore((state) => state.hasNestedSheet);
  useEffect(() => {
    if (!isNested) return;
    useNestingStore.setState({ hasNestedSheet: true });
    return () => useNestingStore.setState({ hasNestedSheet: false });
  }, [isNested]);
  return selection && isNested === hasNestedSheet ? (
    <TermSheet selection={selection} isVisible={isVisible} />
  ) : null;
}
