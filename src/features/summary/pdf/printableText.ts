import {uniq} from 'es-toolkit';

/** The code points for which a font has a glyph. */
export type CharacterSet = ReadonlySet<number>;

const UNKNOWN_MARKER = '[?]';
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Makes only replacements that a reader cannot see, such as the micro sign for a Greek mu. */
const normalizeText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\n\u00A0]/g, ' ')
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(/\u03BC/g, '\u00B5');

const isPrintable = (text: string, characterSet: CharacterSet): boolean =>
  [...text].every(
    character =>
      character === '\n' || characterSet.has(character.codePointAt(0) ?? 0),
  );

const substituteCharacter = (
  character: string,
  characterSet: CharacterSet,
): string => {
  const base = character.normalize('NFKD').replace(COMBINING_MARKS, '');
  return base.trim() && isPrintable(base, characterSet)
    ? `[${base}]`
    : UNKNOWN_MARKER;
};

/** Marks each character that the font lacks: "Nguyễn" gives "Nguy[e]n", and "王芳" gives "[?]". */
export const convertToPrintable = (
  text: string,
  characterSet: CharacterSet,
): string =>
  [...normalizeText(text)]
    .map(character =>
      isPrintable(character, characterSet)
        ? character
        : substituteCharacter(character, characterSet),
    )
    .filter(
      (part, index, parts) =>
        part !== UNKNOWN_MARKER || parts[index - 1] !== UNKNOWN_MARKER,
    )
    .join('');

export const listUnprintableWords = (
  text: string,
  characterSet: CharacterSet,
): string[] =>
  uniq(text.split(/\s+/)).filter(
    word => !isPrintable(normalizeText(word), characterSet),
  );
