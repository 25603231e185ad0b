import type {FontReader} from '../../src/shared/services/FontReader';

// Node's types are left out of this TypeScript project, so that src/ cannot use a Node API.
type FileSystem = {readFileSync(path: string): Uint8Array};

/** Reads the real fonts from the repository instead of the app's bundle. */
export class FakeFontReader implements FontReader {
  async readFont(fontName: string) {
    const {readFileSync} = jest.requireActual<FileSystem>('node:fs');
    return new Uint8Array(readFileSync(`assets/fonts/${fontName}.ttf`));
  }
}
