import { resolve } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export interface Preview {
  url: string;
  browser: Browser;
  close: () => Promise<void>;
}

/** Serves the preview on a free port, and launches `CHROMIUM_PATH` or the chromium on PATH. */
export async function launchPreview(): Promise<Preview> {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? 'chromium');
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: resolve('dev/vite.config.mts'),
    logLevel: 'error',
    server: { host: '127.0.0.1', port: 0, hmr: false, watch: null, forwardConsole: false },
  });
  await server.listen();
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
  return {
    url: server.resolvedUrls?.local[0] as string,
    browser,
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
