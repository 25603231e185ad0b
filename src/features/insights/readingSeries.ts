import {groupBy, orderBy, sortBy} from 'es-toolkit';
import type {LabReading} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listRecordReadings} from '../records/labReadings';
import {formatReading} from '../records/readingValue';

const t = i18n.getFixedT(null, 'insights');

const MAX_DESCRIBED_READING_COUNT = 6;

/** The readings that share a label and a unit. Units are never converted. */
export type ReadingSeries = {
  key: string;
  /** Oldest first. */
  readings: LabReading[];
  first: LabReading;
  latest: LabReading;
};

/** Ignores case and spaces. NFKC also equates the micro sign with the Greek mu. */
const normalizeKeyPart = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

const getSeriesKey = ({label, unit}: LabReading): string =>
  JSON.stringify([label, unit].map(normalizeKeyPart));

/** Groups one record's readings, or all of them. The series with the newest reading is first. */
export const listReadingSeries = (
  data: MemberData,
  recordId?: string,
): ReadingSeries[] => {
  const sortedReadings = recordId
    ? listRecordReadings(data, recordId)
    : sortBy(Object.values(data.labReadings), ['takenOn', 'createdAt']);
  const seriesList = Object.entries(
    groupBy(sortedReadings, getSeriesKey),
  ).flatMap(([key, readings]) => {
    const [first] = readings;
    const latest = readings.at(-1);
    return first && latest ? [{key, readings, first, latest}] : [];
  });
  return orderBy(
    seriesList,
    [series => series.latest.takenOn, 'key'],
    ['desc', 'asc'],
  );
};

/** Extends each series with the matching readings of all the member's records. */
export const includeOtherRecords = (
  data: MemberData,
  seriesList: ReadingSeries[],
): ReadingSeries[] => {
  const memberSeries = listReadingSeries(data);
  return seriesList.flatMap(({key}) =>
    memberSeries.filter(series => series.key === key),
  );
};

/** The text equivalent of the line chart. */
export const describeSeries = (
  {readings, first, latest}: ReadingSeries,
  {formatDate}: DateTimeFormatter,
): string => {
  const describeReading = (reading: LabReading) =>
    t('readings.valueOnDate', {
      value: formatReading(reading),
      date: formatDate(reading.takenOn, 'withYear'),
    });
  const values = readings.map(reading => reading.value);
  return t('readings.chart', {
    label: latest.label,
    count: readings.length,
    readings:
      readings.length <= MAX_DESCRIBED_READING_COUNT
        ? readings.map(describeReading).join('; ')
        : t('readings.overview', {
            first: describeReading(first),
            latest: describeReading(latest),
            minimum: formatReading({...latest, value: Math.min(...values)}),
            maximum: formatReading({...latest, value: Math.max(...values)}),
          }),
  });
};
