import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';
import type {Plugin} from 'vite';

/** Builds the viewer page as Gradle and Xcode do, and serves it under /pdf-viewer. */
export const pdfViewerPlugin: Plugin = {
  name: 'pdf-viewer',
  apply: (_config, {isPreview}) => !isPreview,
  config: () => {
    const publicDir = resolve('out/preview-assets');
    execFileSync(process.execPath, ['scripts/buildPdfViewer.mjs', publicDir]);
    return {publicDir};
  },
};
