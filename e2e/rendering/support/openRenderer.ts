import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';
import { build } from 'esbuild';

import { ASSETS_DIRECTORY } from '../../../dev/nodeAssets';
import type { SceneOptions } from '../../../dev/testing/skyScene';
import { createPicture } from './picture';

/** Every request is answered by the route below; nothing listens here. */
const ORIGIN = 'http://localhost';

const findAssetPath = (pathname: string) => {
  const { dir, name } = path.parse(path.join(ASSETS_DIRECTORY, pathname));
  return path.join(
    dir,
    readdirSync(dir).find((entry) => path.parse(entry).name === name),
  );
};

/** Opens a page that holds only the renderer. */
export const openRenderer = async (browser: Browser) => {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'rendererPage.ts')],
    bundle: true,
    write: false,
    format: 'esm',
    define: { global: 'globalThis' },
  });
  const page = await browser.newPage();
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname === '/') return route.fulfill({ contentType: 'text/html', body: '' });
    if (pathname === '/page.js')
      return route.fulfill({ contentType: 'text/javascript', body: outputFiles[0].text });
    return route.fulfill({ path: findAssetPath(pathname) });
  });
  await page.goto(ORIGIN);
  const pageModule = await page.evaluateHandle('import("/page.js")');

  return {
    /** Rejects if a shader fails to compile or a GL call is invalid. */
    render: async (options: SceneOptions) => {
      const { base64, width, height, pixelRatio, glError } = await pageModule.evaluate(
        (exports, scene) => exports.renderScene(scene),
        options,
      );
      if (glError || consoleErrors.length > 0)
        throw new Error(`GL error ${glError}: ${consoleErrors.join('\n')}`);
      return createPicture(Buffer.from(base64, 'base64'), width, height, pixelRatio);
    },
    getShaderSources: (): Promise<string[]> =>
      pageModule.evaluate((exports) => exports.shaderSources),
    close: () => page.close(),
  };
};
