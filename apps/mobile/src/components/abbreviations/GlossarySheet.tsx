import type { ReactElement } from 'react';

export function GlossarySheet(): ReactElement | null {
  return null;
}
