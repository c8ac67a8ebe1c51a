import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const PAGE_COLOR = '#0A1628';

export default defineConfig({
  plugins: [
    react(),
    VitePWA({
      // The airport table and the glossary exceed Workbox's default limit of 2 MB per file.
      workbox: {
        globPatterns: ['**/*.{html,js,css,woff2,png}'],
        maximumFileSizeToCacheInBytes: 5_000_000,
        clientsClaim: true,
      },
      manifest: {
        name: 'Downroute',
        short_name: 'Downroute',
        theme_color: PAGE_COLOR,
        background_color: PAGE_COLOR,
        icons: [192, 512].map((size) => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
    }),
  ],
});
