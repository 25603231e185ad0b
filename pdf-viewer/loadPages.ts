import {toByteArray} from 'base64-js';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

// scripts/buildPdfViewer.mjs defines both. The resources are base64, keyed by file name.
declare const PDFJS_WORKER_SOURCE: string;
declare const PDFJS_RESOURCES: Record<string, string>;

class InlineBinaryDataFactory {
  async fetch({filename}: {filename: string}): Promise<Uint8Array> {
    const base64 = PDFJS_RESOURCES[filename];
    if (base64 === undefined) {
      throw new Error(`PDFJS_RESOURCES has no filename=${filename}`);
    }
    return toByteArray(base64);
  }
}

export const loadPages = async (data: ArrayBuffer): Promise<PDFPageProxy[]> => {
  const worker = new Worker(
    URL.createObjectURL(
      new Blob([PDFJS_WORKER_SOURCE], {type: 'text/javascript'}),
    ),
  );
  GlobalWorkerOptions.workerPort = worker;
  // pdf.js waits indefinitely for a worker that failed to start.
  const workerFailure = new Promise<never>((_resolve, reject) =>
    worker.addEventListener('error', reject),
  );
  const loadingTask = getDocument({
    data,
    BinaryDataFactory: InlineBinaryDataFactory,
    isEvalSupported: false,
    // Android has no system fonts with the metrics of Helvetica and Times.
    useSystemFonts: false,
  });
  const pdf = await Promise.race([loadingTask.promise, workerFailure]);
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
};
