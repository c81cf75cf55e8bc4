import babel from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

import { simulatedWeatherPlugin } from './weather/simulatedWeatherPlugin.mjs';

// React Native libraries ship their browser code as `.web.js` files and keep JSX in `.js` files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];
const moduleTypes = { '.js': 'jsx' };

const WORKLET_MODULE_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\/.*\.js$/;

// Metro applies this Babel plugin to every file. Without it, dragging does nothing.
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    if (!WORKLET_MODULE_PATTERN.test(filename)) {
      return null;
    }
    const { code } = await babel.transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code, map: null };
  },
};

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (source, filename) =>
    filename.endsWith('.js') && !filename.includes('node_modules')
      ? transformWithOxc(source, filename, { lang: 'jsx' })
      : null,
};

const tourUrlPlugin = {
  name: 'tour-url',
  configureServer(server) {
    const { printUrls } = server;
    server.printUrls = () => {
      printUrls();
      server.config.logger.info(`  ➜  Tour:    ${server.resolvedUrls.local[0]}?scenario=tour`);
    };
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // The dependency scan does not see the import that `jsxPlugin` adds.
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // An older target would rewrite the `light-dark()` colors of the frame.
    cssTarget: 'chrome123',
    // Like the phone's bundle, the preview is one file.
    chunkSizeWarningLimit: Infinity,
    // Libraries' "use client" directives have no meaning in a client-only bundle.
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
  plugins: [workletsPlugin, jsxPlugin, simulatedWeatherPlugin, tourUrlPlugin],
}));
