import type { ReactElement } from 'react';

export function LogbookNotices(): ReactElement | null {
  return null;
}
