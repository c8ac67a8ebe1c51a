import type { AbbreviationCategory } from '@downroute/aviation';
import type { TermSelection } from '@downroute/client';
import { create } from 'zustand';

interface GlossaryState {
  /** Outlives `isVisible`, so that the sheet keeps its content while it fades out. */
  selection?: TermSelection;
  isVisible: boolean;
}

export const useGlossaryStore = create<GlossaryState>(() => ({ isVisible: false }));

/** Opens the glossary sheet. `abbreviation` may be inflected (TWYS), coded (BKN020) or a Q code. */
export function showGlossaryTerm(abbreviation: string, category?: AbbreviationCategory): void {
  useGlossaryStore.setState({ selection: { abbreviation, category }, isVisible: true });
}

export function hideGlossaryTerm(): void {
  useGlossaryStore.setState({ isVisible: false });
}
