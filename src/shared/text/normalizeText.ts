import {deburr} from 'es-toolkit';

// `deburr` loops over every character in JavaScript, so it is given only those that need it.
const NON_ASCII_RUN = /[^ -~]+/g;

/** Ignores case, accents, spacing and the punctuation in "Dr. O’Neill". */
export const normalizeSearchText = (text: string): string =>
  text
    .toLowerCase()
    .replace(NON_ASCII_RUN, deburr)
    .replace(/['‘’]/g, '')
    .replace(/[\s.,-]+/g, ' ')
    .trim();

/** Also removes spaces, so that "xray" equals "X-ray". */
export const createComparisonKey = (text: string): string =>
  normalizeSearchText(text).replace(/ /g, '');
