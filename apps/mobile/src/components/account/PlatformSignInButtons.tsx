import type { ReactElement } from 'react';

export function PlatformSignInButtons(): ReactElement | null {
  return null;
}
