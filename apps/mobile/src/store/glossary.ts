import type { AbbreviationCategory } from '@downroute/aviation';
import type { TermSelection } from '@downroute/client';
import { create } from 'zustand';

interface GlossaryState {
  /** Outlives `isVisible`, so that the sheet keeps its content while it fades out. */
  selection?: TermSelection;
  isVisible: boolean;
}

export const useGlossaryStore = create<GlossaryState>(() => ({ isVisible: false }));

export function showGlossarySelection(selection: TermSelection): void {
  useGlossaryStore.setState({ selection, isVisible: true });
}

/**
 * Opens the glossary sheet with the senses in `category` first. `abbreviation` may be inflected (TWYS), coded
 * (BKN020) or a Q code.
 */
export function showGlossaryTerm(abbreviation: string, category?: AbbreviationCategory): void {
  showGlossarySelection({ abbreviation, category });
}

export function hideGlossaryTerm(): void {
  useGlossaryStore.setState({ isVisible: false });
}
