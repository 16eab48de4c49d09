import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium-path';

const VITE_CONFIG = '--config dev/vite.config.mts';
const DEV_SERVER_PORT = 5184;
const BUILD_SERVER_PORT = 5185;
/** Only ends a step that hangs. No test may depend on the speed of the machine. */
const TIMEOUT_MS = 300_000;

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's popups start a renderer for each test, which adds a third to its CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Starts a second renderer for each test, which no page uses.
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, which prevents dropped input and background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: TIMEOUT_MS,
  expect: { timeout: 30_000 },
  use: {
    // A production build, which loads fast enough to run each test in a new page.
    baseURL: `http://127.0.0.1:${BUILD_SERVER_PORT}`,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
        // A page closes before the optimized code saves the time that compiling it takes.
        '--js-flags=--disable-optimizing-compilers',
      ],
    },
    // Otherwise `vite preview` compresses the bundle again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en',
  },
  projects: [
    {
      // The server of `npm run dev`, where React logs its warnings.
      name: 'dev-server',
      testMatch: 'dev-server.spec.ts',
      use: { baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}`, actionTimeout: TIMEOUT_MS },
    },
    { name: 'step-fit', testMatch: 'step-fit.spec.ts', use: { actionTimeout: TIMEOUT_MS } },
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    // --grep also matches the project name, so the tag applies to all of these tests.
    { name: 'layout @matrix', testMatch: 'layout/*.spec.ts' },
    { name: 'states', testMatch: 'screen-states.spec.ts' },
  ],
  webServer: [
    {
      command: `vite ${VITE_CONFIG} --strictPort --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
      timeout: TIMEOUT_MS,
    },
    {
      command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --strictPort --port ${BUILD_SERVER_PORT}`,
      port: BUILD_SERVER_PORT,
      timeout: TIMEOUT_MS,
    },
  ],
});
