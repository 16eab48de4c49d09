import path from 'node:path';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const DEV_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');

// The .web.* extensions select the libraries' own web files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-css-interop/dist/doctor.js contains JSX.
const moduleTypes = { '.js': 'jsx' } as const;
const APP_SOURCE_PATTERN = /\/src\/.*\.tsx?$/;
const GESTURE_HANDLER_PATTERN = /react-native-gesture-handler\/lib\/.*\.js$/;

/** Applies the Worklets Babel plugin to modules whose id matches idPattern. */
function createWorkletsPlugin(idPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: idPattern, code: /worklet|reanimated|gesture-handler|useAnimated/i },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result!.code!, map: result!.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: DEV_DIRECTORY,
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  plugins: [
    createWorkletsPlugin(APP_SOURCE_PATTERN),
    createWorkletsPlugin(GESTURE_HANDLER_PATTERN),
  ],
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  resolve: {
    extensions,
    // react-native-web is the renderer. Every device service is handed to App by main.tsx.
    alias: { 'react-native': 'react-native-web', '@': path.join(PROJECT_DIRECTORY, 'src') },
  },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['nativewind', 'nativewind/jsx-dev-runtime', 'nativewind/jsx-runtime'],
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [createWorkletsPlugin(GESTURE_HANDLER_PATTERN)],
    },
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: ['app.html', 'step-fit.html'].map(page => path.join(DEV_DIRECTORY, page)),
      moduleTypes,
      onLog: (level, log, handleLog) => {
        // Libraries mark modules with 'use client', which has no meaning in this bundle.
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          handleLog(level, log);
        }
      },
    },
  },
  server: { host: '127.0.0.1', port: 5183 },
}));
