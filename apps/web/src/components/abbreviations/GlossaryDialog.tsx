import type { ReactElement } from 'react';

export function GlossaryDialog(): ReactElement | null {
  return null;
}
