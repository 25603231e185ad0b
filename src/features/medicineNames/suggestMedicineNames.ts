import {deburr, once, sortBy, uniq} from 'es-toolkit';
import Fuse from 'fuse.js';
import brandNames from './brandNames.json';
import genericNames from './genericNames.json';

const MAX_SUGGESTIONS = 5;
const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 24;
const FUZZY_THRESHOLD = 0.3;
/** Without a JIT, fuse.js needs several frames to score the whole list. */
const MAX_FUZZY_CANDIDATES = 40;

type NameEntry = {name: string; searchKey: string};

const createSearchKey = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s\-/+.,]/g, '');

const listEntries = once((): NameEntry[] =>
  sortBy(
    [...genericNames, ...brandNames].map(name => ({
      name,
      searchKey: createSearchKey(name),
    })),
    ['searchKey'],
  ),
);

const listBigrams = (text: string): string[] =>
  Array.from({length: text.length - 1}, (_, index) =>
    text.slice(index, index + 2),
  );

/** Returns the entries that share the most bigrams with `query`. */
const listFuzzyCandidates = (query: string): NameEntry[] => {
  const bigrams = listBigrams(query);
  return listEntries()
    .map(entry => ({
      entry,
      sharedCount: bigrams.filter(bigram => entry.searchKey.includes(bigram))
        .length,
    }))
    .filter(({sharedCount}) => sharedCount >= bigrams.length / 3)
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .slice(0, MAX_FUZZY_CANDIDATES)
    .map(({entry}) => entry);
};

const listFuzzyMatches = (query: string): NameEntry[] => {
  if (query.length < MIN_FUZZY_LENGTH || query.length > MAX_FUZZY_LENGTH) {
    return [];
  }
  return new Fuse(listFuzzyCandidates(query), {
    keys: ['searchKey'],
    threshold: FUZZY_THRESHOLD,
  })
    .search(query)
    .map(({item}) => item);
};

/**
 * Returns up to 5 names: those that start with `text`, then similar spellings. Case, accents,
 * spaces and punctuation are ignored.
 */
export const suggestMedicineNames = (text: string): string[] => {
  const query = createSearchKey(text);
  if (query.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const prefixMatches = listEntries().filter(({searchKey}) =>
    searchKey.startsWith(query),
  );
  const fuzzyMatches =
    prefixMatches.length < MAX_SUGGESTIONS ? listFuzzyMatches(query) : [];
  return uniq([...prefixMatches, ...fuzzyMatches])
    .slice(0, MAX_SUGGESTIONS)
    .map(({name}) => name);
};
