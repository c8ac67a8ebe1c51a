import type { ReactElement } from 'react';

export function ProfileCard(): ReactElement | null {
  return null;
}
