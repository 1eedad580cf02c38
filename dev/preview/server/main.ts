import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { ServerResponse } from 'node:http';
import path from 'node:path';

import { createConnectMiddleware, loadConfig } from 'metro';

import { getApiUrl, PROJECT_ROOT, readEnvironment } from '../../environment';
import { BUNDLE_PATH } from './bundlePath';
import { compileStylesheet } from './stylesheet';

interface Resource {
  contentType: string;
  read(): Promise<string | Buffer>;
}

const FONT_PATH = 'node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

const environment = readEnvironment();

function readPublicFile(name: string): Promise<string> {
  return readFile(path.join(__dirname, '../public', name), 'utf8');
}

async function renderAppPage(): Promise<string> {
  const template = await readPublicFile('app.html');
  return template
    .replace('%API_URL%', getApiUrl(environment))
    .replace('%BUNDLE_PATH%', BUNDLE_PATH);
}

const RESOURCES: Record<string, Resource> = {
  '/': { contentType: 'text/html', read: () => readPublicFile('desktop.html') },
  '/desktop.css': { contentType: 'text/css', read: () => readPublicFile('desktop.css') },
  '/device.css': { contentType: 'text/css', read: () => readPublicFile('device.css') },
  '/dialogs.css': { contentType: 'text/css', read: () => readPublicFile('dialogs.css') },
  '/app': { contentType: 'text/html', read: renderAppPage },
  '/app.css': { contentType: 'text/css', read: compileStylesheet },
  '/inter.woff2': {
    contentType: 'font/woff2',
    read: () => readFile(path.join(PROJECT_ROOT, FONT_PATH)),
  },
};

async function sendResource(resource: Resource, response: ServerResponse): Promise<void> {
  try {
    const body = await resource.read();
    response.writeHead(200, { 'Content-Type': resource.contentType }).end(body);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end(String(error));
  }
}

async function startPreviewServer(): Promise<void> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const metro = await createConnectMiddleware(config, { watch: process.argv.includes('--watch') });

  createServer((request, response) => {
    const [pathname = ''] = (request.url ?? '').split('?');
    // The app may rewrite its own address, so a reload of any other page must also open it.
    const isPageLoad = request.headers.accept?.includes('text/html');
    const resource = RESOURCES[pathname] ?? (isPageLoad ? RESOURCES['/app'] : undefined);
    if (resource === undefined) {
      metro.middleware(request, response, (error?: Error) => response.writeHead(error ? 500 : 404).end());
    } else {
      void sendResource(resource, response);
    }
  }).listen(Number(environment.PREVIEW_PORT), 'localhost');
}

void startPreviewServer();
