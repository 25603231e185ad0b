import type {ComponentType, Ref} from 'react';
import type {PdfViewProps} from './PdfView';

export type NamedFile = {name: string; uri: string};

/** A temporary file comes from the picker, the camera or a download. */
export interface PageFileStorage {
  /** The URIs are valid for this launch only: an iOS update moves the app's container. */
  listFiles(): Promise<NamedFile[]>;
  getFileSize(uri: string): Promise<number>;
  /** Reads up to `byteCount` bytes from the start of a file that is not empty. */
  readFileHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Replaces a temporary image with an upright JPEG that has no location, and resolves to its URI. */
  convertToJpeg(temporaryUri: string): Promise<string>;
  /** Moves a temporary file into storage atomically and resolves to its new URI. */
  storeFile(temporaryUri: string, name: string): Promise<string>;
  deleteFile(uri: string): Promise<void>;
}

/** A transfer fails after this long without progress, so a slow connection can still finish. */
export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

export type TransferRequest = {
  url: string;
  accessToken: string;
  onProgress?: (fraction: number) => void;
};

export type TypedFile = NamedFile & {mimeType: string};

/** `temporaryUri` is null for an error status. */
type DownloadResult = {status: number; temporaryUri: string | null};

/** Both methods resolve for any HTTP status, and reject when no complete response arrives. */
export interface PageTransfer {
  uploadFile(
    request: TransferRequest,
    file: TypedFile,
  ): Promise<{status: number}>;
  downloadFile(request: TransferRequest): Promise<DownloadResult>;
}

/** `temporaryUri` is null when the file could not be copied from its provider. */
export type PickedFile = {name: string | null; temporaryUri: string | null};

/** Both methods resolve to an empty list when the user cancels. */
export interface FilePicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
}

/** `name` is what the recipient sees. `formatFileName` makes it safe as a path segment. */
export type SharedFileInfo = {name: string; mimeType: string};

/** Opens the system share sheet. Cancelling it is not an error. */
export interface FileSharer {
  shareFiles(files: TypedFile[]): Promise<void>;
  shareBytes(bytes: Uint8Array, info: SharedFileInfo): Promise<void>;
  /** Shares nothing for an error status. Call it through `api.sendAuthorized`. */
  shareDownload(
    request: TransferRequest,
    info: SharedFileInfo,
  ): Promise<{status: number}>;
  /** Deletes the copies that earlier shares left for their recipients to read. */
  deleteSharedCopies(): Promise<void>;
}

export type CameraStatus =
  | {state: 'starting' | 'denied' | 'unavailable'}
  | {state: 'ready'; hasTorch: boolean};

export type CameraHandle = {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(): Promise<string>;
};

/** The view fills its parent and requests the camera permission when it mounts. */
export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStatusChange: (status: CameraStatus) => void;
};

export type FileServices = {
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  pageFileStorage: PageFileStorage;
  pageTransfer: PageTransfer;
};
