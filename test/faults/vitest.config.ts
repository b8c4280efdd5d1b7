import { defineConfig } from 'vitest/config';

// The timeouts only end a test that hangs. No test asserts how long recovery takes.
export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 120_000, interval: 50 } },
  },
});
