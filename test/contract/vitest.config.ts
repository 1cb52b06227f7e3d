import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'contract',
    setupFiles: `${import.meta.dirname}/../support/seed.ts`,
  },
});
