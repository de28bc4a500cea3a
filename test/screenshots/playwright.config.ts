import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) => [
    { name: `${size}-light`, use: { viewport } },
    { name: `${size}-dark`, use: { viewport, colorScheme: 'dark' } },
    { name: `${size}-large-text`, use: { viewport }, metadata: { fontScale: 1.35 } },
  ]),
});
