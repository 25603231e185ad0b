import {v4 as createUuid} from 'uuid';
import type {
  PageFileStorage,
  PickedFile,
} from '../../shared/services/fileServices';
import {commitAction} from '../../shared/store/commitAction';
import type {AppThunk} from '../../shared/store/types';
import type {DraftPage} from '../records/saveRecord';
import {draftPageAdded, type DraftForm} from './pageDraftsSlice';
import {storePageFile} from './pageFiles';
import {
  detectMimeType,
  FILE_HEADER_BYTES,
  type DetectedMimeType,
} from './pageFileTypes';
import {EXIF_HEADER_BYTES, parseExif, UPRIGHT_ORIENTATION} from './parseExif';

export const MAX_PAGE_COUNT = 20;
const MAX_PAGE_BYTES = 20 * 1024 * 1024;

type RefusalReason =
  'tooLarge' | 'empty' | 'unsupportedType' | 'unreadable' | 'tooManyPages';

export type FileRefusal = {name: string | null; reason: RefusalReason};

type ImportResult = {pages: DraftPage[]; refusals: FileRefusal[]};

type Inspection =
  RefusalReason | {mimeType: DetectedMimeType; sizeBytes: number};

const inspectFile = async (
  storage: PageFileStorage,
  uri: string,
): Promise<Inspection> => {
  const sizeBytes = await storage.getFileSize(uri);
  if (sizeBytes === 0) {
    return 'empty';
  }
  if (sizeBytes > MAX_PAGE_BYTES) {
    return 'tooLarge';
  }
  const mimeType = detectMimeType(
    await storage.readFileHeader(uri, FILE_HEADER_BYTES),
  );
  return mimeType ? {mimeType, sizeBytes} : 'unsupportedType';
};

const hasRotationOrLocation = async (storage: PageFileStorage, uri: string) => {
  const exif = parseExif(await storage.readFileHeader(uri, EXIF_HEADER_BYTES));
  return exif.orientation !== UPRIGHT_ORIENTATION || exif.hasLocation;
};

/** Converts at most once, whatever the conversion returns. */
const prepareFile = async (storage: PageFileStorage, uri: string) => {
  const inspection = await inspectFile(storage, uri);
  const needsConversion =
    typeof inspection !== 'string' &&
    (inspection.mimeType === 'image/heic' ||
      (await hasRotationOrLocation(storage, uri)));
  if (!needsConversion) {
    return {uri, inspection};
  }
  const jpegUri = await storage.convertToJpeg(uri);
  return {uri: jpegUri, inspection: await inspectFile(storage, jpegUri)};
};

const importFile =
  (
    form: DraftForm,
    temporaryUri: string | null,
    isRecordFull: boolean,
  ): AppThunk<Promise<DraftPage | RefusalReason>> =>
  async (dispatch, _getState, {services: {pageFileStorage}}) => {
    if (temporaryUri === null) {
      return 'unreadable';
    }
    const refuseFile = async (uri: string, reason: RefusalReason) => {
      await pageFileStorage.deleteFile(uri);
      return reason;
    };
    if (isRecordFull) {
      return refuseFile(temporaryUri, 'tooManyPages');
    }
    const {uri, inspection} = await prepareFile(pageFileStorage, temporaryUri);
    if (typeof inspection === 'string') {
      return refuseFile(uri, inspection);
    }
    const {mimeType, sizeBytes} = inspection;
    if (mimeType === 'image/heic') {
      return refuseFile(uri, 'unsupportedType');
    }
    const page = {id: createUuid(), mimeType, sizeBytes};
    // Precedes the file, which would otherwise be deleted as unreferenced.
    await dispatch(commitAction(draftPageAdded({...form, page})));
    await dispatch(storePageFile(page, uri));
    return page;
  };

/** Stores up to `maxCount` acceptable files as draft pages, and names each refused one. */
export const importPages =
  (
    form: DraftForm,
    files: PickedFile[],
    maxCount: number,
  ): AppThunk<Promise<ImportResult>> =>
  async dispatch => {
    const pages: DraftPage[] = [];
    const refusals: FileRefusal[] = [];
    for (const {name, temporaryUri} of files) {
      // A file system error is shown but not reported, since its path can hold the file's name.
      const result = await dispatch(
        importFile(form, temporaryUri, pages.length >= maxCount),
      ).catch((): RefusalReason => 'unreadable');
      if (typeof result === 'string') {
        refusals.push({name, reason: result});
      } else {
        pages.push(result);
      }
    }
    return {pages, refusals};
  };
