import {deburr, memoize, once, sortBy, union} from 'es-toolkit';
import Fuse from 'fuse.js';
import brandNames from './brandNames.json';
import genericNames from './genericNames.json';

const MAX_SUGGESTIONS = 5;
const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
const MAX_QUERY_LENGTH = 32;
const FUZZY_THRESHOLD = 0.26;
/** Without a JIT, fuse.js needs several frames to score the whole list. */
const MAX_FUZZY_CANDIDATES = 8;

type NameEntry = {name: string; words: string[]; searchKey: string};

const createEntry = (name: string): NameEntry => {
  const words = name.toLowerCase().split(/[\s\-/+.,]+/);
  return {name, words, searchKey: words.join('')};
};

const listEntries = once(() =>
  [...genericNames, ...brandNames].map(createEntry),
);

const getKeyLength = ({searchKey}: NameEntry): number => searchKey.length;

/** Lists the names that start with the query, then those with a word for each of its words. */
const listPrefixMatches = (query: NameEntry): NameEntry[] => {
  const [firstWord = ''] = query.words;
  const candidates = listEntries().filter(({searchKey}) =>
    searchKey.includes(firstWord),
  );
  const nameMatches = candidates.filter(({searchKey}) =>
    searchKey.startsWith(query.searchKey),
  );
  const wordMatches = candidates.filter(({words}) =>
    query.words.every(prefix => words.some(word => word.startsWith(prefix))),
  );
  return union(
    sortBy(nameMatches, ['searchKey']),
    sortBy(wordMatches, [getKeyLength]),
  );
};

const listEntriesWithBigram = memoize((bigram: string) =>
  listEntries().filter(({searchKey}) => searchKey.includes(bigram)),
);

/** Lists the names that share the most bigrams with `queryKey`, shortest first among equals. */
const listFuzzyCandidates = (queryKey: string): NameEntry[] => {
  const sharedCounts = new Map<NameEntry, number>();
  for (let index = 0; index < queryKey.length - 1; index++) {
    for (const entry of listEntriesWithBigram(
      queryKey.slice(index, index + 2),
    )) {
      sharedCounts.set(entry, (sharedCounts.get(entry) ?? 0) + 1);
    }
  }
  return Array.from(sharedCounts, ([entry, count]) => ({entry, count}))
    .filter(({count}) => count >= queryKey.length / 3)
    .sort(
      (first, second) =>
        second.count - first.count ||
        getKeyLength(first.entry) - getKeyLength(second.entry),
    )
    .slice(0, MAX_FUZZY_CANDIDATES)
    .map(({entry}) => entry);
};

const listFuzzyMatches = (queryKey: string): NameEntry[] =>
  new Fuse(listFuzzyCandidates(queryKey), {
    keys: ['searchKey'],
    threshold: FUZZY_THRESHOLD,
  })
    .search(queryKey)
    .map(({item}) => item);

/**
 * Returns up to 5 prefix matches, ignoring case, accents, spaces and punctuation. Similar
 * spellings are returned only when there is none, so that a correctly typed name is never listed
 * beside a different medicine that resembles it.
 */
export const suggestMedicineNames = (text: string): string[] => {
  const query = createEntry(deburr(text.trim()));
  const queryLength = query.searchKey.length;
  if (queryLength < MIN_PREFIX_LENGTH || queryLength > MAX_QUERY_LENGTH) {
    return [];
  }
  const prefixMatches = listPrefixMatches(query);
  const matches =
    prefixMatches.length === 0 && queryLength >= MIN_FUZZY_LENGTH
      ? listFuzzyMatches(query.searchKey)
      : prefixMatches;
  return matches.slice(0, MAX_SUGGESTIONS).map(({name}) => name);
};
