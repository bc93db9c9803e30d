import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const {PORT = 8080, PREVIEW_PORT = 5173} = process.env;

const resolvePreviewPath = name =>
  fileURLToPath(new URL(`preview/${name}`, import.meta.url));

// A browser cannot set a WebSocket's headers, so the preview sends the token
// as the subprotocol and the proxy moves it to the header that the API reads.
function forwardSocketToken(proxy) {
  proxy.on('proxyReqWs', (proxyRequest, request) => {
    const token = request.headers['sec-websocket-protocol'];
    proxyRequest.removeHeader('sec-websocket-protocol');
    proxyRequest.setHeader('authorization', `Bearer ${token}`);
    proxyRequest.prependListener('upgrade', response => {
      response.headers['sec-websocket-protocol'] = token;
    });
  });
}

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${PORT}`,
      rewrite: path => path.slice('/api'.length),
      ws: true,
      configure: forwardSocketToken,
    },
  },
};

export default defineConfig({
  root: resolvePreviewPath('.'),
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  clearScreen: false,
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'gallery.html'].map(resolvePreviewPath),
    },
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
});
