import type { ReactElement } from 'react';

export function RosterSettings(): ReactElement | null {
  return null;
}
