import './global.css';

import { ClientProvider } from '@downroute/client';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { router } from './routes/router';
import { startBrowserClient } from './services/client';
import { applyTheme } from './theme';

const apiUrl = import.meta.env.VITE_API_URL as string | undefined;
if (!apiUrl) throw new Error('VITE_API_URL must hold the address of the API when the web client is built.');

applyTheme(document.documentElement);
const client = startBrowserClient(apiUrl);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <ClientProvider client={client}>
      <RouterProvider router={router} />
    </ClientProvider>
  </StrictMode>,
);
