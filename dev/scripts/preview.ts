import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import Metro from 'metro';
import serveStatic from 'serve-static';
import {projectRoot} from './runCommand';

const ENTRY_FILE = 'dev/preview/index.ts';
const buildDirectory = path.join(projectRoot, 'build/preview');

export interface PreviewServer {
  stop(): Promise<unknown>;
}

function loadMetroConfig() {
  return Metro.loadConfig({
    cwd: projectRoot,
    config: path.join(projectRoot, 'dev/preview/metro.config.js'),
  });
}

function renderPage(serverUrl: string, bundleUrl: string): string {
  return fs
    .readFileSync(path.join(projectRoot, 'dev/preview/index.html'), 'utf8')
    .replace('%SERVER_URL%', serverUrl)
    .replace('%BUNDLE_URL%', bundleUrl);
}

type Middleware = (
  request: http.IncomingMessage,
  response: http.ServerResponse,
  next: () => void,
) => void;

/** Serves the page for every path that middleware does not handle, so that sign-in links open the app. */
async function startPageServer(
  port: number,
  page: string,
  middleware: Middleware,
): Promise<http.Server> {
  const server = http.createServer((request, response) =>
    middleware(request, response, () => response.setHeader('Content-Type', 'text/html').end(page)),
  );
  await new Promise<void>(resolve => server.listen(port, 'localhost', resolve));
  return server;
}

/** Serves a development bundle that Metro rebuilds on each reload. */
export async function startLivePreview(port: number, serverUrl: string): Promise<PreviewServer> {
  const config = await loadMetroConfig();
  const metro = await Metro.createConnectMiddleware(
    {...config, reporter: {update: () => {}}},
    {watch: true},
  );
  const page = renderPage(serverUrl, '/dev/preview/index.bundle?platform=web&dev=true&lazy=false');
  const server = await startPageServer(port, page, metro.middleware as Middleware);
  return {stop: () => Promise.all([server.close(), metro.end()])};
}

/** Builds the bundle once, as a production build unless isDevelopment, and serves it. */
export async function startBuiltPreview(
  port: number,
  serverUrl: string,
  isDevelopment = false,
): Promise<PreviewServer> {
  process.env.BABEL_ENV = isDevelopment ? 'development' : 'production';
  const {code} = await Metro.runBuild(await loadMetroConfig(), {
    entry: ENTRY_FILE,
    platform: 'web',
    dev: isDevelopment,
    minify: false,
  });
  fs.mkdirSync(buildDirectory, {recursive: true});
  fs.writeFileSync(path.join(buildDirectory, 'bundle.js'), code);
  const serveProject = serveStatic(projectRoot);
  const server = await startPageServer(
    port,
    renderPage(serverUrl, '/assets/build/preview/bundle.js'),
    (request, response, next) => {
      if (!request.url?.startsWith('/assets/')) {
        return next();
      }
      request.url = request.url.slice('/assets'.length);
      serveProject(request, response, next);
    },
  );
  return {stop: async () => server.close()};
}
