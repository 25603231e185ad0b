import type {PageFileStorage} from '../../src/shared/services/fileServices';
import {JPEG_BYTES} from '../factories/fileContents';

const STORED_URI_PREFIX = 'file:///pages/';

export class FakePageFileStorage implements PageFileStorage {
  /** Stored and temporary files. */
  readonly bytesByUri = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  createTemporaryFile(bytes: Uint8Array) {
    const uri = `file:///temporary/${this.temporaryFileCount++}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  readFile(uri: string) {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`uri=${uri} does not exist`);
    }
    return bytes;
  }

  async listFiles() {
    return [...this.bytesByUri.keys()]
      .filter(uri => uri.startsWith(STORED_URI_PREFIX))
      .map(uri => ({uri, name: uri.slice(STORED_URI_PREFIX.length)}));
  }

  async getFileSize(uri: string) {
    return this.readFile(uri).length;
  }

  async readFileHeader(uri: string, byteCount: number) {
    return this.readFile(uri).slice(0, byteCount);
  }

  async convertToJpeg(temporaryUri: string) {
    this.bytesByUri.delete(temporaryUri);
    return this.createTemporaryFile(JPEG_BYTES);
  }

  async storeFile(temporaryUri: string, name: string) {
    const uri = STORED_URI_PREFIX + name;
    this.bytesByUri.set(uri, this.readFile(temporaryUri));
    this.bytesByUri.delete(temporaryUri);
    return uri;
  }

  async deleteFile(uri: string) {
    this.bytesByUri.delete(uri);
  }
}
