import { useCanOpenApp, useNeedsSignIn } from '@downroute/client';
import { lazy, type ReactElement, Suspense } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';

import styles from './AppLayout.module.css';
import { Sidebar } from './Sidebar';

const AccountEffects = lazy(async () => ({ default: (await import('./AccountEffects')).AccountEffects }));

export function AppLayout(): ReactElement {
  const { pathname, search } = useLocation();
  const needsSignIn = useNeedsSignIn();
  const canOpenApp = useCanOpenApp();
  if (needsSignIn) return <Navigate to="/sign-in" state={{ returnPath: pathname + search }} replace />;
  if (!canOpenApp) return <Navigate to="/welcome" replace />;

  return (
    <div className={styles.layout}>
      <a href="#content" className={styles.skipLink} data-screen-only>
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={styles.content}>
        <Suspense>
          <Outlet />
        </Suspense>
      </main>
      <Suspense>
        <AccountEffects />
      </Suspense>
    </div>
  );
}
