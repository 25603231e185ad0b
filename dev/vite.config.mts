import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import {pdfViewerPlugin} from './pdf/pdfViewerPlugin.mts';

// The .web.* extensions select the browser implementations that libraries ship.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// gifted-charts names both packages, and loads neither in a browser.
const external = ['react-native-linear-gradient', 'expo-linear-gradient'];

// Reanimated reads hook dependencies from the closures that this Babel plugin records.
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.(tsx?|js)$/,
      code: /react-native-(reanimated|gesture-handler)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin, react(), pdfViewerPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      external,
      resolve: {extensions},
      plugins: [workletsPlugin],
    },
  },
  server: {host: '127.0.0.1', port: 5183, strictPort: true},
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      external,
      input: [
        `${import.meta.dirname}/index.html`,
        `${import.meta.dirname}/phone.html`,
      ],
    },
  },
}));
