import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importAirportEditors = () => import('../pages/community/AirportEditorPages');

export const communityRoutes: RouteObject[] = [
  { path: 'community', Component: loadPage(() => import('../pages/community/ForumPage'), 'ForumPage') },
  {
    path: 'community/topics/:id',
    Component: loadPage(() => import('../pages/community/TopicPage'), 'TopicPage'),
  },
  {
    path: 'community/compose',
    Component: loadPage(() => import('../pages/community/TopicEditorPage'), 'TopicEditorPage'),
  },
  {
    path: 'community/edit-reply/:parentId/:id',
    Component: loadPage(() => import('../pages/community/ReplyEditorPage'), 'ReplyEditorPage'),
  },
  {
    path: 'community/mentions',
    Component: loadPage(() => import('../pages/community/MentionsPage'), 'MentionsPage'),
  },
  {
    path: 'community/pilots/:id',
    Component: loadPage(() => import('../pages/community/PilotPage'), 'PilotPage'),
  },
  {
    path: 'community/reports',
    Component: loadPage(() => import('../pages/community/ReportsPage'), 'ReportsPage'),
  },
  {
    path: 'blocked-pilots',
    Component: loadPage(() => import('../pages/community/BlockedPilotsPage'), 'BlockedPilotsPage'),
  },
  {
    path: 'profile/edit',
    Component: loadPage(() => import('../pages/community/ProfileEditPage'), 'ProfileEditPage'),
  },
  {
    path: 'airports/:icao/spots/:id',
    Component: loadPage(() => import('../pages/community/SpotPage'), 'SpotPage'),
  },
  { path: 'airports/:icao/edit/note', Component: loadPage(importAirportEditors, 'NoteEditorPage') },
  { path: 'airports/:icao/edit/noise', Component: loadPage(importAirportEditors, 'NoiseEditorPage') },
  {
    path: 'airports/:icao/edit/spot',
    Component: loadPage(() => import('../pages/community/SpotEditorPage'), 'SpotEditorPage'),
  },
];
