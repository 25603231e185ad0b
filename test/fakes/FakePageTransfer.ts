import type {
  PageTransfer,
  TransferRequest,
  TypedFile,
} from '../../src/shared/services/fileServices';
import type {FakePageFileStorage} from './FakePageFileStorage';

export class FakePageTransfer implements PageTransfer {
  readonly uploads: {url: string; bytes: Uint8Array}[] = [];
  /** What a download returns. Any other URL gives 404. */
  readonly bytesByUrl = new Map<string, Uint8Array>();

  constructor(private readonly storage: FakePageFileStorage) {}

  async uploadFile({url}: TransferRequest, {uri}: TypedFile) {
    this.uploads.push({url, bytes: this.storage.readFile(uri)});
    return {status: 200};
  }

  async downloadFile({url}: TransferRequest) {
    const bytes = this.bytesByUrl.get(url);
    return bytes
      ? {status: 200, temporaryUri: this.storage.createTemporaryFile(bytes)}
      : {status: 404, temporaryUri: null};
  }
}
