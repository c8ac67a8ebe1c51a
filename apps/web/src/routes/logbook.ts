import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importPinPages = () => import('../pages/logbook/PinPages');

export const logbookRoutes: RouteObject[] = [
  {
    path: 'logbook',
    lazy: loadPage(() => import('../components/logbook/LogbookGate'), 'LogbookGate'),
    children: [
      { index: true, lazy: loadPage(() => import('../pages/logbook/LogbookPage'), 'LogbookPage') },
      { path: 'entry/:id?', lazy: loadPage(() => import('../pages/logbook/LogEntryPage'), 'LogEntryPage') },
      {
        path: 'roster',
        lazy: loadPage(() => import('../pages/logbook/LogFromRosterPage'), 'LogFromRosterPage'),
      },
      {
        path: 'review/:writeId',
        lazy: loadPage(() => import('../pages/logbook/EntryConflictPage'), 'EntryConflictPage'),
      },
      {
        path: 'previous-experience',
        lazy: loadPage(() => import('../pages/logbook/PreviousExperiencePage'), 'PreviousExperiencePage'),
      },
      {
        path: 'export',
        lazy: loadPage(() => import('../pages/logbook/LogbookExportPage'), 'LogbookExportPage'),
      },
    ],
  },
  { path: 'settings/pin', lazy: loadPage(importPinPages, 'ChangePinPage') },
  { path: 'settings/pin/reset', lazy: loadPage(importPinPages, 'ResetPinPage') },
  { path: 'documents', lazy: loadPage(() => import('../pages/documents/DocumentsPage'), 'DocumentsPage') },
  {
    path: 'documents/edit/:id?',
    lazy: loadPage(() => import('../pages/documents/DocumentEditorPage'), 'DocumentEditorPage'),
  },
];
