import type {Mutation} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter} from '../../shared/time';
import type {QueuedMutation} from '../entities/entitiesState';
import {describeSchedule} from '../medicines/describeSchedule';
import {formatDose} from '../medicines/formatDose';
import {formatReading} from '../records/readingValue';

type MutationDetail = {label: string; value: string};

const t = i18n.getFixedT(null, 'sync');

/** The fields whose values a user types. */
const FIELD_NAMES = [
  'name',
  'birthYear',
  'timeZone',
  'allergies',
  'conditions',
  'emergencyContact',
  'instructions',
  'title',
  'recordDate',
  'doctorName',
  'facility',
  'notes',
  'label',
  'value',
  'unit',
  'takenOn',
] as const;

const describeAction = (value: string): MutationDetail[] => [
  {label: t('detail.change'), value},
];

const describeFields = (
  fields: Record<string, unknown>,
  {formatDate}: DateTimeFormatter,
): MutationDetail[] => {
  const details = FIELD_NAMES.flatMap(name => {
    const text = String(fields[name] ?? '');
    if (text === '') {
      return [];
    }
    const isDate = name === 'recordDate' || name === 'takenOn';
    const value = isDate ? formatDate(text, 'withYear') : text;
    return [{label: t(`field.${name}`), value}];
  });
  return details.length > 0 ? details : describeAction(t('detail.edited'));
};

const describeCreation = (
  {entityType, row}: Extract<Mutation, {operation: 'create'}>,
  formatter: DateTimeFormatter,
): MutationDetail[] => {
  switch (entityType) {
    case 'doseEvents': {
      const value = t('detail.answer', {
        dose: formatDose(row.doseQty, row.doseUnit),
        date: formatter.formatDate(row.localDate, 'long'),
        time: formatter.formatTime(row.timeOfDay),
      });
      return [{label: t(`detail.${row.status}`), value}];
    }
    case 'scheduleVersions': {
      const value =
        row.mode === 'paused' || row.mode === 'stopped'
          ? t(`detail.${row.mode}`)
          : describeSchedule(row, 'any', formatter).join(' ');
      return [{label: t('detail.schedule'), value}];
    }
    case 'stockEntries':
      return [{label: t(`detail.${row.reason}`), value: String(row.quantity)}];
    case 'labReadings':
      return [{label: row.label, value: formatReading(row)}];
    case 'recordPages':
      return describeAction(t('detail.pageAdded'));
    default:
      return describeFields(row, formatter);
  }
};

/** What the user entered, as labelled lines. */
export const describeMutation = (
  mutation: QueuedMutation['mutation'],
  formatter: DateTimeFormatter,
): MutationDetail[] => {
  switch (mutation.operation) {
    case 'create':
      return describeCreation(mutation, formatter);
    case 'update':
      return describeFields(mutation.fields, formatter);
    case 'delete':
      return describeAction(t(`detail.deleted.${mutation.entityType}`));
    case 'createMember':
      return describeFields(mutation.profile, formatter);
    case 'deleteMember':
      return describeAction(t('detail.deleted.member'));
  }
};
