import type {
  FileSharer,
  SharedFileInfo,
  TransferRequest,
  TypedFile,
} from '../../src/shared/services/fileServices';
import type {FakePageFileStorage} from './FakePageFileStorage';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: (SharedFileInfo & {bytes: Uint8Array})[] = [];
  readonly sharedDownloads: (SharedFileInfo & {url: string})[] = [];

  constructor(private readonly storage: FakePageFileStorage) {}

  async shareFiles(files: TypedFile[]) {
    for (const {uri, ...info} of files) {
      await this.shareBytes(this.storage.readFile(uri), info);
    }
  }

  async shareBytes(bytes: Uint8Array, info: SharedFileInfo) {
    this.sharedFiles.push({...info, bytes});
  }

  async shareDownload({url}: TransferRequest, info: SharedFileInfo) {
    this.sharedDownloads.push({...info, url});
    return {status: 200};
  }

  async deleteSharedCopies() {
    this.sharedFiles.length = 0;
    this.sharedDownloads.length = 0;
  }
}
