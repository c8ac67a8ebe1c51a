import type { ReactElement } from 'react';

export function LogbookSettings(): ReactElement | null {
  return null;
}
