import { useSession } from '@downroute/client';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { ConfirmationHost, ToastHost } from '../ui/Feedback';

export function RootLayout(): ReactElement | null {
  if (useSession().status === 'loading') return null;
  return (
    <>
      <Outlet />
      <ConfirmationHost />
      <ToastHost />
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </>
  );
}
