import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    setupFiles: `${import.meta.dirname}/../support/seed.ts`,
    // Each file has its own server and database, so they can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 10_000, interval: 20}},
  },
});
