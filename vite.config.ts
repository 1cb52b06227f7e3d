import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const fromRoot = (file: string) => path.join(import.meta.dirname, file);
const PAGES = ['dev/web/index.html', 'dev/web/phone.html'].map(fromRoot);

// Libraries ship their browser code as `name.web.js` beside `name.js`.
const suffixes = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...suffixes.map(suffix => `.web${suffix}`),
  ...suffixes,
  '.json',
];

// Some React Native libraries publish JSX in plain `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated learns what an animated callback depends on from this Babel plugin. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/\.cache\/vite\//},
      code: /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  },
};

/** One Expo file imports declared-only classes as values, which the bundler can't link. */
const expoTypeImports: Plugin = {
  name: 'expo-type-imports',
  enforce: 'pre',
  transform: {
    filter: {id: /expo-modules-core\/src\/ts-declarations\/global\.ts$/},
    handler: source => ({
      code: source.replace(/^import \{/gm, 'import type {'),
      map: null,
    }),
  },
};

/** In development Expo looks for Metro's sockets. Vite does the reloading here. */
const withoutMetroClient: Plugin = {
  name: 'without-metro-client',
  load: {
    filter: {id: /\/expo\/src\/async-require\/setup\.ts$/},
    handler: () => '',
  },
};

const plugins = [worklets, expoTypeImports, withoutMetroClient];
// Expo calls `eval` in code that the preview never runs.
const checks = {eval: false, pluginTimings: false};

export default defineConfig(({mode}) => ({
  root: fromRoot('dev/web'),
  base: '/preview/',
  appType: 'mpa',
  cacheDir: fromRoot('.cache/vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [
    ...plugins,
    react({exclude: [/\/node_modules\//, /\/\.cache\/vite\//]}),
  ],
  // Globals that Metro provides on the phone.
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.EXPO_OS': '"web"',
  },
  // The renderer is the only alias. Stand-ins are handed in by the entry point.
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  // Dependencies are bundled in a separate pass, which needs the same settings.
  optimizeDeps: {
    rolldownOptions: {plugins, moduleTypes, checks, resolve: {extensions}},
  },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {input: PAGES, moduleTypes, checks},
  },
}));
