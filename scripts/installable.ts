import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import { fromRoot } from './paths';

// Added here and not in the page's template, because Expo's dev server has no worker or icons.
const HEAD = `<link rel="manifest" href="/manifest.json">
<link rel="apple-touch-icon" href="/icon-192.png">
<script src="/offline.js" async></script>`;

/** Writes the worker that serves an export's files offline. It changes whenever one of them does. */
export async function writeServiceWorker(dir: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: dir,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
    // The default leaves out node_modules/, where an export keeps its libraries' fonts.
    globIgnores: [],
    swDest: join(dir, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health)\b/],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    importScripts: ['/noticeTaps.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns about a file that it leaves out.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Makes an exported web app one that can be installed and opens without a connection. */
export async function makeInstallable(dir: string): Promise<void> {
  for (const size of [192, 512]) {
    await sharp(fromRoot('mobile/assets/icon.png'))
      .resize(size)
      .toFile(join(dir, `icon-${size}.png`));
  }
  const page = join(dir, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${HEAD}</head>`));
  await writeServiceWorker(dir);
}
