import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const signInRoutes: RouteObject[] = [
  { path: 'sign-in', lazy: loadPage(() => import('../pages/auth/SignInPage'), 'SignInPage') },
  { path: 'sign-in/code', lazy: loadPage(() => import('../pages/auth/EmailCodePages'), 'CodeSignInPage') },
  {
    path: 'reset-password',
    lazy: loadPage(() => import('../pages/auth/EmailCodePages'), 'ResetPasswordPage'),
  },
  { path: 'register', lazy: loadPage(() => import('../pages/auth/RegisterPage'), 'RegisterPage') },
];

export const onboardingRoute: RouteObject = {
  path: 'welcome',
  lazy: loadPage(() => import('../pages/auth/OnboardingPage'), 'OnboardingPage'),
};

export const accountRoutes: RouteObject[] = [
  { path: 'tools', lazy: loadPage(() => import('../pages/tools/ToolsPage'), 'ToolsPage') },
  { path: 'settings', lazy: loadPage(() => import('../pages/account/SettingsPage'), 'SettingsPage') },
  {
    path: 'account/delete',
    lazy: loadPage(() => import('../pages/account/DeleteAccountPage'), 'DeleteAccountPage'),
  },
  { path: 'about', lazy: loadPage(() => import('../pages/account/AboutPage'), 'AboutPage') },
  {
    path: 'unsent-changes',
    lazy: loadPage(() => import('../pages/account/UnsentChangesPage'), 'UnsentChangesPage'),
  },
];
