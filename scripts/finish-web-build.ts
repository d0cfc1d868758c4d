import { readFile, writeFile } from 'node:fs/promises';

import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist';
const INDEX_PATH = `${OUTPUT_DIRECTORY}/index.html`;

// Added here and not in public/index.html, because the dev server has no service worker.
const REGISTRATION_SCRIPT = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

async function finishWebBuild(): Promise<void> {
  const html = await readFile(INDEX_PATH, 'utf8');
  await writeFile(INDEX_PATH, html.replace('</body>', `${REGISTRATION_SCRIPT}</body>`));

  const { count, warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*.{html,js,wasm,ttf}', '*.{png,ico}', 'manifest.json'],
    // The default ignores assets/node_modules, which holds SQLite and the font.
    globIgnores: [],
    swDest: `${OUTPUT_DIRECTORY}/sw.js`,
    navigateFallback: '/index.html',
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // An open page has already loaded all of its code, so a new version can replace the cache.
    skipWaiting: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files.`);
}

void finishWebBuild();
