const path = require('node:path');
const {PROJECT_ROOT} = require('./settings');

const RELEASE_CONSTANTS = {
  __DEV__: 'false',
  'process.env.NODE_ENV': '"production"',
};

function getViteConfig({listenAddress, ports, apiUrl, outputDirectory}) {
  const serverOptions = {
    host: listenAddress,
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/api': {
        target: apiUrl,
        ws: true,
        rewrite: url => url.replace(/^\/api/, ''),
      },
    },
  };
  return {
    configFile: path.join(PROJECT_ROOT, 'dev/preview/vite.config.mjs'),
    configLoader: 'native',
    build: {outDir: path.join(outputDirectory, 'preview')},
    server: serverOptions,
    preview: serverOptions,
  };
}

/** Serves the source files, and reloads the page when one changes. */
async function startLivePreview(stack) {
  const vite = await import('vite');
  const server = await vite.createServer(getViteConfig(stack));
  await server.listen();
  return () => server.close();
}

/** Serves one bundle, which a new browser context loads much faster. */
async function startBuiltPreview(stack, {isOptimized} = {}) {
  const vite = await import('vite');
  await vite.build({
    ...getViteConfig(stack),
    ...(isOptimized && {define: RELEASE_CONSTANTS}),
  });
  const server = await vite.preview(getViteConfig(stack));
  return () => server.close();
}

module.exports = {startLivePreview, startBuiltPreview};
