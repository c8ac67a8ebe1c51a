import { useSession } from '@downroute/client';
import { type ReactElement, Suspense } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { ConfirmationHost, ToastHost } from '../ui/Feedback';

export function RootLayout(): ReactElement | null {
  if (useSession().status === 'loading') return null;
  return (
    <>
      <Suspense>
        <Outlet />
      </Suspense>
      <ConfirmationHost />
      <ToastHost />
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </>
  );
}
