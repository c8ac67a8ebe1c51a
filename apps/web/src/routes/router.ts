import { createBrowserRouter } from 'react-router';

import { AppLayout } from '../components/shell/AppLayout';
import { RootLayout } from '../components/shell/RootLayout';
import { SignInLayout } from '../components/shell/SignInLayout';
import { CrashPage, NotFoundPage } from '../pages/ErrorPages';
import { abbreviationRoutes } from './abbreviation';
import { accountRoutes, onboardingRoute, signInRoutes } from './account';
import { airportRoutes } from './airport';
import { communityRoutes } from './community';
import { logbookRoutes } from './logbook';
import { notamRoutes } from './notam';
import { rosterRoutes } from './roster';

export const router = createBrowserRouter([
  {
    Component: RootLayout,
    ErrorBoundary: CrashPage,
    children: [
      { Component: SignInLayout, children: signInRoutes },
      onboardingRoute,
      {
        Component: AppLayout,
        children: [
          ...abbreviationRoutes,
          ...accountRoutes,
          ...airportRoutes,
          ...communityRoutes,
          ...logbookRoutes,
          ...notamRoutes,
          ...rosterRoutes,
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
