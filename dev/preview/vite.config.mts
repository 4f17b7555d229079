import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');
const FLOW_PACKAGE_PATTERN =
  /node_modules\/react-native-(confetti-cannon|qrcode-svg)\/.*\.js(\?|$)/;

// Skia requires it only to resolve Metro's numeric assets, which the app has none of.
const external = ['react-native/Libraries/Image/AssetRegistry'];

// Libraries keep their browser implementations in .web files.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webExtensions = [
  ...extensions.map((extension) => `.web${extension}`),
  ...extensions,
];

/** Compiles the packages that publish Flow and JSX in .js files. */
function compileFlowPackages(): Plugin {
  return {
    name: 'compile-flow-packages',
    transform: {
      order: 'pre',
      filter: { id: FLOW_PACKAGE_PATTERN },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          presets: ['@babel/preset-flow', '@babel/preset-react'],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: resolve(PROJECT_DIRECTORY, '.cache/vite'),
  plugins: [compileFlowPackages(), react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(command === 'serve'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: webExtensions,
  },
  optimizeDeps: {
    // The optimizer parses each entry file before any plugin can strip its Flow.
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: {
      external,
      plugins: [compileFlowPackages()],
      resolve: { extensions: webExtensions },
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: resolve(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      external,
      input: ['index.html', 'phone.html'].map((page) =>
        resolve(import.meta.dirname, page)
      ),
    },
  },
}));
