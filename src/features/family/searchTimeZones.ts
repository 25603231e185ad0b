import {rawTimeZones} from '@vvo/tzdb';
import {once, sortBy} from 'es-toolkit';
import {getTimeZoneCity} from '../../shared/time';
import {normalizeSearchText} from '../../shared/text/normalizeText';

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 12;

type TimeZoneResult = {
  timeZone: string;
  countryName: string;
  cityNames: string[];
};

const listEntries = once(() =>
  rawTimeZones.map(({name, countryName, mainCities}) => ({
    result: {timeZone: name, countryName, cityNames: mainCities},
    terms: [countryName, getTimeZoneCity(name), ...mainCities].map(
      normalizeSearchText,
    ),
  })),
);

/** Matches the start of a country's or a large city's name. An exact match comes first. */
export const searchTimeZones = (query: string): TimeZoneResult[] => {
  const text = normalizeSearchText(query);
  if (text.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const matches = listEntries().filter(({terms}) =>
    terms.some(term => term.startsWith(text)),
  );
  return sortBy(matches, [({terms}) => (terms.includes(text) ? 0 : 1)])
    .slice(0, MAX_RESULT_COUNT)
    .map(entry => entry.result);
};
