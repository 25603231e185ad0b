import {defineConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  E2E_DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './environment';
import type {PhoneOptions} from './fixtures';

const STANDARD_VIEWPORT = {width: 390, height: 844};

export default defineConfig<PhoneOptions>({
  outputDir: '../out/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    viewport: STANDARD_VIEWPORT,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    },
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {name: 'screens-large', testDir: 'screens'},
    {
      name: 'screens-xlarge',
      testDir: 'screens',
      use: {viewport: {width: 360, height: 640}, textSize: 'xlarge'},
    },
  ],
  webServer: [
    {
      command: 'npm run dev:api',
      cwd: '..',
      env: {PORT: String(API_PORT), DATABASE_URL: E2E_DATABASE_URL},
      url: `${API_URL}/auth/methods`,
      stderr: 'ignore',
      timeout: 180_000,
    },
    {
      command: `npx vite build --logLevel error --config dev/vite.config.mts && npx vite preview --config dev/vite.config.mts --port ${PREVIEW_PORT}`,
      cwd: '..',
      env: {VITE_API_URL: API_URL},
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
