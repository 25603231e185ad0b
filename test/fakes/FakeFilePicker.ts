import type {FilePicker} from '../../src/shared/services/fileServices';
import type {FakePageFileStorage} from './FakePageFileStorage';

export class FakeFilePicker implements FilePicker {
  /** What the user selects in either picker. */
  selection: {name: string; bytes: Uint8Array}[] = [];

  constructor(private readonly storage: FakePageFileStorage) {}

  pickPhotos() {
    return this.pickDocuments();
  }

  async pickDocuments() {
    return this.selection.map(({name, bytes}) => ({
      name,
      temporaryUri: this.storage.createTemporaryFile(bytes),
    }));
  }
}
