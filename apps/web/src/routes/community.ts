import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importAirportEditors = () => import('../pages/community/AirportEditorPages');

export const communityRoutes: RouteObject[] = [
  { path: 'community', lazy: loadPage(() => import('../pages/community/ForumPage'), 'ForumPage') },
  { path: 'community/topics/:id', lazy: loadPage(() => import('../pages/community/TopicPage'), 'TopicPage') },
  {
    path: 'community/compose',
    lazy: loadPage(() => import('../pages/community/TopicEditorPage'), 'TopicEditorPage'),
  },
  {
    path: 'community/edit-reply/:parentId/:id',
    lazy: loadPage(() => import('../pages/community/ReplyEditorPage'), 'ReplyEditorPage'),
  },
  {
    path: 'community/mentions',
    lazy: loadPage(() => import('../pages/community/MentionsPage'), 'MentionsPage'),
  },
  { path: 'community/pilots/:id', lazy: loadPage(() => import('../pages/community/PilotPage'), 'PilotPage') },
  {
    path: 'community/reports',
    lazy: loadPage(() => import('../pages/community/ReportsPage'), 'ReportsPage'),
  },
  {
    path: 'blocked-pilots',
    lazy: loadPage(() => import('../pages/community/BlockedPilotsPage'), 'BlockedPilotsPage'),
  },
  {
    path: 'profile/edit',
    lazy: loadPage(() => import('../pages/community/ProfileEditPage'), 'ProfileEditPage'),
  },
  {
    path: 'airports/:icao/spots/:id',
    lazy: loadPage(() => import('../pages/community/SpotPage'), 'SpotPage'),
  },
  { path: 'airports/:icao/edit/note', lazy: loadPage(importAirportEditors, 'NoteEditorPage') },
  { path: 'airports/:icao/edit/noise', lazy: loadPage(importAirportEditors, 'NoiseEditorPage') },
  {
    path: 'airports/:icao/edit/spot',
    lazy: loadPage(() => import('../pages/community/SpotEditorPage'), 'SpotEditorPage'),
  },
];
