import { useNeedsSignIn } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';

/** Shows the sign-in pages until there is a session, then returns to the page that asked for it. */
export function SignInLayout(): ReactElement {
  const [returnPath] = useState((useLocation().state as { returnPath?: string } | null)?.returnPath ?? '/');
  return useNeedsSignIn() ? <Outlet /> : <Navigate to={returnPath} replace />;
}
