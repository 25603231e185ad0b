// @ts-check
// Usage: node scripts/buildPdfViewer.mjs <assetDirectory>
// Writes <assetDirectory>/pdf-viewer/index.html. A file:// page can neither load modules nor fetch,
// so pdf.js, its worker, fonts and image decoders are all inlined.
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {partition} from 'es-toolkit';
import {buildSync} from 'esbuild';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../pdf-viewer');
const PDFJS_DIRECTORY = join(import.meta.dirname, '../node_modules/pdfjs-dist');

/**
 * @param {string} entryPoint
 * @param {Record<string, string>} define
 * @returns {string}
 */
const bundleScript = (entryPoint, define = {}) =>
  buildSync({
    entryPoints: [entryPoint],
    define,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari15', 'chrome100'],
  })
    .outputFiles.map(file => file.text)
    .join('');

const [licensePaths, resourcePaths] = partition(
  ['cmaps', 'standard_fonts', 'wasm']
    .map(name => join(PDFJS_DIRECTORY, name))
    .flatMap(directory =>
      readdirSync(directory).map(name => join(directory, name)),
    ),
  path => basename(path).startsWith('LICENSE'),
);

const viewerScript = bundleScript(join(SOURCE_DIRECTORY, 'main.ts'), {
  PDFJS_WORKER_SOURCE: JSON.stringify(
    bundleScript(join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs')),
  ),
  PDFJS_RESOURCES: JSON.stringify(
    Object.fromEntries(
      resourcePaths.map(path => [basename(path), readFileSync(path, 'base64')]),
    ),
  ),
});

const [assetDirectory = 'out'] = process.argv.slice(2);
const outputDirectory = join(assetDirectory, 'pdf-viewer');
mkdirSync(outputDirectory, {recursive: true});
writeFileSync(
  join(outputDirectory, 'index.html'),
  readFileSync(join(SOURCE_DIRECTORY, 'index.html'), 'utf8').replace(
    '</body>',
    () => `<script>${viewerScript}</script></body>`,
  ),
);
writeFileSync(
  join(outputDirectory, 'LICENSES.txt'),
  [join(PDFJS_DIRECTORY, 'LICENSE'), ...licensePaths]
    .map(path => readFileSync(path, 'utf8'))
    .join('\n\n'),
);
