import {range} from 'es-toolkit';
import {convertToPrintable, listUnprintableWords} from './printableText';

const LATIN_1 = new Set([...range(0x20, 0x7f), ...range(0xa0, 0x100)]);

test.each([
  ['composes a combining accent', 'Zoe\u0308', 'Zo\u00EB'],
  ['prints a Greek mu as a micro sign', '25 \u03BCg', '25 \u00B5g'],
  ['prints a no-break hyphen', 'Co\u2011codamol', 'Co-codamol'],
  [
    'drops the direction marks of a pasted number',
    '\u202A07700 900123\u202C',
    '07700 900123',
  ],
  ['keeps line breaks', 'Latex\nNuts', 'Latex\nNuts'],
  ['brackets a letter that loses its accent', 'Nguyễn', 'Nguy[e]n'],
  ['marks each word of another script', 'सीता देवी', '[?] [?]'],
  ['marks an emoji', 'Dad 👴', 'Dad [?]'],
])('%s', (_name, text, expected) => {
  expect(convertToPrintable(text, LATIN_1)).toBe(expected);
});

test('lists each word with a missing character once', () => {
  expect(
    listUnprintableWords('Nguyễn Zoë 25 \u03BCg\nNguyễn 王芳', LATIN_1),
  ).toEqual(['Nguyễn', '王芳']);
});
