import type { ReactElement } from 'react';

export function UnitSettings(): ReactElement | null {
  return null;
}
