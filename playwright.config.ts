import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium-path';

const VITE_CONFIG = '--config dev/vite.config.mts';
const DEV_SERVER_PORT = 5184;
const BUILD_SERVER_PORT = 5185;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en',
  },
  projects: [
    {
      // The server of `npm run dev`, where React logs its warnings.
      name: 'flows',
      testMatch: 'flows/*.spec.ts',
      use: { baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}` },
    },
    {
      // A production build, which loads fast enough to open each state in a new page.
      name: 'states',
      testMatch: 'screen-states.spec.ts',
      use: { baseURL: `http://127.0.0.1:${BUILD_SERVER_PORT}`, actionTimeout: 15_000 },
    },
    {
      name: 'step-fit',
      testMatch: 'step-fit.spec.ts',
      use: { baseURL: `http://127.0.0.1:${BUILD_SERVER_PORT}` },
    },
  ],
  webServer: [
    {
      command: `vite ${VITE_CONFIG} --strictPort --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
    },
    {
      command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --strictPort --port ${BUILD_SERVER_PORT}`,
      port: BUILD_SERVER_PORT,
      timeout: 180_000,
    },
  ],
});
