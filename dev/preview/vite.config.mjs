import path from 'node:path';
import {transformAsync} from '@babel/core';
import {createLogger, defineConfig, transformWithOxc} from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const extensions = ['.web.js', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};
const WORKLET_PATTERN = /react-native-(reanimated|gesture-handler)|worklet/;

const compileAppPlugin = {
  name: 'compile-app',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: [/\/node_modules\//, /^\0/]}},
    async handler(source, id) {
      // Babel is slow, so it compiles only the files that may hold worklets.
      if (!WORKLET_PATTERN.test(source)) {
        return transformWithOxc(source, id, {lang: 'jsx'});
      }
      const {code, map} = await transformAsync(source, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          'react-native-worklets/plugin',
        ],
      });
      return {code, map};
    },
  },
};

// Closing a page resets its WebSocket, which the proxy would log as an error.
const logger = createLogger('error');
const customLogger = {
  ...logger,
  error(message, options) {
    if (!message.includes('ws proxy')) {
      logger.error(message, options);
    }
  },
};

// dev/stack/preview.js adds the port and the API proxy.
export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  logLevel: 'error',
  customLogger,
  plugins: [compileAppPlugin],
  // Builds stay in development mode too, so that tests see React's warnings.
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^~(\w+)/, replacement: path.join(projectRoot, 'src/$1')},
    ],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
});
