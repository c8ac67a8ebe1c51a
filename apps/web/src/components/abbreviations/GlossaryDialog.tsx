import { useShownGlossaryTerm } from '@downroute/client';
import { lazy, type ReactElement, Suspense } from 'react';

const TermDialog = lazy(async () => ({ default: (await import('./TermDialog')).TermDialog }));

/** The dialog that `showGlossaryTerm` opens. It downloads the glossary only then. */
export function GlossaryDialog(): ReactElement {
  const { selection, isVisible } = useShownGlossaryTerm();
  return <Suspense>{isVisible && selection && <TermDialog selection={selection} />}</Suspense>;
}
