import { defineConfig } from 'vitest/config';

const onRealServers = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // Each worker runs real servers with their pools; three fit PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'backend', include: ['backend/test/**/*.test.ts'], ...onRealServers } },
      {
        test: {
          name: 'system',
          include: ['test/**/*.test.ts'],
          globalSetup: 'test/support/buildServerFirst.ts',
          ...onRealServers,
        },
      },
    ],
  },
});
