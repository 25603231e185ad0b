// At 4 UTF-8 bytes each, this many characters and a suffix fit the 255-byte limit of a file name.
const MAX_TITLE_LENGTH = 56;
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;

/** Builds a file name from a user's text. `suffix` includes the extension, as in " 2.pdf". */
export const formatFileName = (title: string, suffix: string): string => {
  const safeTitle = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortTitle = [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('').trim();
  return `${shortTitle || 'Dosefolio'}${suffix}`;
};
