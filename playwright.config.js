const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 8090;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 1024, height: 1366 },
};

const captureProjects = Object.entries(VIEWPORTS).flatMap(([device, viewport]) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `capture-${device}-${colorScheme}`,
    testDir: 'test/captures',
    grep: device === 'phone' ? undefined : /@main/,
    use: { viewport, colorScheme, deviceScaleFactor: device === 'tablet' ? 1 : 2 },
  })),
);

module.exports = defineConfig({
  timeout: 240_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 60_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [{ name: 'e2e', testDir: 'test/e2e', use: { viewport: VIEWPORTS.phone } }, ...captureProjects],
  webServer: {
    command: `npm run preview:build && expo serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});
