import {createStore, del, entries, set} from 'idb-keyval';
import type {PageFileStorage} from '../../src/shared/services/fileServices';
import {createDrawingContext, encodeJpeg, readBlob} from './blobs';

const fileStore = createStore('dosefolio-files', 'files');
const nameByUri = new Map<string, string>();

const createStoredUri = (name: string, blob: Blob): string => {
  const uri = URL.createObjectURL(blob);
  nameByUri.set(uri, name);
  return uri;
};

export const browserPageFileStorage: PageFileStorage = {
  listFiles: async () =>
    (await entries<string, Blob>(fileStore)).map(([name, blob]) => ({
      name,
      uri: createStoredUri(name, blob),
    })),

  getFileSize: async uri => (await readBlob(uri)).size,

  readFileHeader: async (uri, byteCount) =>
    new Uint8Array(
      await (await readBlob(uri)).slice(0, byteCount).arrayBuffer(),
    ),

  // Of the browsers, only Safari decodes HEIC.
  convertToJpeg: async temporaryUri => {
    const bitmap = await createImageBitmap(await readBlob(temporaryUri));
    const context = createDrawingContext(bitmap.width, bitmap.height);
    context.drawImage(bitmap, 0, 0);
    return URL.createObjectURL(await encodeJpeg(context.canvas));
  },

  storeFile: async (temporaryUri, name) => {
    const blob = await readBlob(temporaryUri);
    await set(name, blob, fileStore);
    URL.revokeObjectURL(temporaryUri);
    return createStoredUri(name, blob);
  },

  deleteFile: async uri => {
    const name = nameByUri.get(uri);
    if (name) {
      await del(name, fileStore);
    }
    URL.revokeObjectURL(uri);
  },
};
