import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const signInRoutes: RouteObject[] = [
  { path: 'sign-in', Component: loadPage(() => import('../pages/auth/SignInPage'), 'SignInPage') },
  {
    path: 'sign-in/code',
    Component: loadPage(() => import('../pages/auth/EmailCodePages'), 'CodeSignInPage'),
  },
  {
    path: 'reset-password',
    Component: loadPage(() => import('../pages/auth/EmailCodePages'), 'ResetPasswordPage'),
  },
  { path: 'register', Component: loadPage(() => import('../pages/auth/RegisterPage'), 'RegisterPage') },
];

export const onboardingRoute: RouteObject = {
  path: 'welcome',
  Component: loadPage(() => import('../pages/auth/OnboardingPage'), 'OnboardingPage'),
};

export const accountRoutes: RouteObject[] = [
  { path: 'tools', Component: loadPage(() => import('../pages/tools/ToolsPage'), 'ToolsPage') },
  { path: 'settings', Component: loadPage(() => import('../pages/account/SettingsPage'), 'SettingsPage') },
  {
    path: 'account/delete',
    Component: loadPage(() => import('../pages/account/DeleteAccountPage'), 'DeleteAccountPage'),
  },
  { path: 'about', Component: loadPage(() => import('../pages/account/AboutPage'), 'AboutPage') },
  {
    path: 'unsent-changes',
    Component: loadPage(() => import('../pages/account/UnsentChangesPage'), 'UnsentChangesPage'),
  },
];
