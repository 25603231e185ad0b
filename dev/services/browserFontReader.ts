import type {FontReader} from '../../src/shared/services/FontReader';

export const browserFontReader: FontReader = {
  readFont: async fontName => {
    const response = await fetch(
      new URL(`../../assets/fonts/${fontName}.ttf`, import.meta.url),
    );
    return new Uint8Array(await response.arrayBuffer());
  },
};
