import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importPinPages = () => import('../pages/logbook/PinPages');

export const logbookRoutes: RouteObject[] = [
  {
    path: 'logbook',
    Component: loadPage(() => import('../components/logbook/LogbookGate'), 'LogbookGate'),
    children: [
      { index: true, Component: loadPage(() => import('../pages/logbook/LogbookPage'), 'LogbookPage') },
      {
        path: 'entry/:id?',
        Component: loadPage(() => import('../pages/logbook/LogEntryPage'), 'LogEntryPage'),
      },
      {
        path: 'roster',
        Component: loadPage(() => import('../pages/logbook/LogFromRosterPage'), 'LogFromRosterPage'),
      },
      {
        path: 'review/:writeId',
        Component: loadPage(() => import('../pages/logbook/EntryConflictPage'), 'EntryConflictPage'),
      },
      {
        path: 'previous-experience',
        Component: loadPage(
          () => import('../pages/logbook/PreviousExperiencePage'),
          'PreviousExperiencePage',
        ),
      },
      {
        path: 'export',
        Component: loadPage(() => import('../pages/logbook/LogbookExportPage'), 'LogbookExportPage'),
      },
    ],
  },
  { path: 'settings/pin', Component: loadPage(importPinPages, 'ChangePinPage') },
  { path: 'settings/pin/reset', Component: loadPage(importPinPages, 'ResetPinPage') },
  {
    path: 'documents',
    Component: loadPage(() => import('../pages/documents/DocumentsPage'), 'DocumentsPage'),
  },
  {
    path: 'documents/edit/:id?',
    Component: loadPage(() => import('../pages/documents/DocumentEditorPage'), 'DocumentEditorPage'),
  },
];
