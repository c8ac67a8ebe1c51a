import { colors, logoMark } from '@downroute/theme';
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';

interface IconSpecification {
  path: string;
  size: number;
  /** Fraction of the image's width that the mark takes. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

const ICONS: IconSpecification[] = [
  { path: 'apps/mobile/assets/icon.png', size: 1024, markScale: 0.72, hasBackground: true },
  { path: 'apps/mobile/assets/adaptive-icon.png', size: 1024, markScale: 0.5 },
  { path: 'apps/mobile/assets/monochrome-icon.png', size: 1024, markScale: 0.5, isMonochrome: true },
  { path: 'apps/mobile/assets/splash-icon.png', size: 512, markScale: 1 },
  { path: 'apps/mobile/assets/notification-icon.png', size: 96, markScale: 1, isMonochrome: true },
  { path: 'apps/web/public/icon-192.png', size: 192, markScale: 0.72, hasBackground: true },
  { path: 'apps/web/public/icon-512.png', size: 512, markScale: 0.72, hasBackground: true },
];

function renderIcon({ size, markScale, hasBackground, isMonochrome }: IconSpecification): string {
  const { viewBox, routePath, strokeWidth, origin, aircraftPath } = logoMark;
  const background = hasBackground ? `linear-gradient(${colors.border}, ${colors.page})` : 'none';
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="${viewBox}" width="${size * markScale}">
      <path d="${routePath}" fill="none" stroke="${isMonochrome ? colors.text : colors.accent}"
        stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
      <circle cx="${origin.cx}" cy="${origin.cy}" r="${origin.r}" fill="${isMonochrome ? colors.text : colors.gold}" />
      <path d="${aircraftPath}" fill="${colors.text}" />
    </svg></body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderIcon(icon));
    await page.screenshot({ path: icon.path, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void generateIcons();
