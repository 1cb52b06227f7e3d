import {defineProject} from 'vitest/config';

export default defineProject({
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
  test: {
    name: 'app',
    environment: 'jsdom',
    setupFiles: `${import.meta.dirname}/../support/seed.ts`,
  },
});
