import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/buildOnce.ts',
  fullyParallel: true,
  // Each runs a real server with its pools; three fit PostgreSQL's default 100 connections.
  workers: availableParallelism() > 3 ? 3 : 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 15_000 },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'tour', testDir: 'test/tour', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testDir: 'test/tour', testMatch: 'screenshots.spec.ts' },
  ],
});
