import {compact} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import {convertToLocalTime, type DateTimeFormatter} from '../../shared/time';
import {formatAdherence} from '../doses/calculateAdherence';
import type {MemberData} from '../entities/memberData';
import {
  describeTakenCount,
  describeUntakenCounts,
} from '../insights/describeAdherence';
import {formatReading} from '../records/readingValue';
import {
  getDoctorSummary,
  type DoctorSummary,
  type MedicineGroup,
} from './doctorSummary';
import {listTimetableTables} from './listTimetableTables';
import type {SummaryDocument, Table} from './summaryDocument';

const t = i18n.getFixedT(null, 'summary');

const createMedicineTable = ({
  title,
  isCurrent,
  medicines,
}: MedicineGroup): Table => ({
  heading: title,
  color: isCurrent ? 'sky' : 'amber',
  rows:
    medicines.length > 0
      ? medicines.map(({name, sentences, conflictNote, lastDose}) => [
          name,
          compact([...sentences, conflictNote, lastDose]).join('\n'),
        ])
      : [[t('notEntered')]],
});

const listSummaryTables = (
  {
    profile,
    medicineGroups,
    adherence,
    readingSeries,
    latestRecords,
  }: DoctorSummary,
  {formatDate}: DateTimeFormatter,
): Table[] => [
  {
    heading: t('profile.title'),
    rows: profile.map(({label, value}) => [label, value]),
  },
  ...medicineGroups.map(createMedicineTable),
  {
    heading: t('adherence'),
    rows: [
      [
        formatAdherence(adherence),
        compact([
          describeTakenCount(adherence),
          describeUntakenCounts(adherence),
        ]).join('\n'),
      ],
    ],
  },
  {
    heading: t('readings'),
    rows: readingSeries.map(({latest}) => [
      latest.label,
      formatReading(latest),
      formatDate(latest.takenOn, 'shortWithYear'),
    ]),
  },
  {
    heading: t('records'),
    rows: latestRecords.map(
      ({type, title, doctorName, facility, recordDate}) => [
        i18n.t(`records:types.${type}`),
        compact([title, doctorName, facility]).join('\n'),
        formatDate(recordDate, 'shortWithYear'),
      ],
    ),
  },
];

const hasRows = (table: Table): boolean => table.rows.length > 0;

export const createSummaryDocument = (
  data: MemberData,
  now: number,
  formatter: DateTimeFormatter,
): SummaryDocument => {
  const summary = getDoctorSummary(data, now, formatter);
  const currentMedicines = summary.medicineGroups
    .filter(group => group.isCurrent)
    .flatMap(group => group.medicines);
  const localNow = convertToLocalTime(now, data.member.timeZone);
  return {
    personName: data.member.name,
    timestamp: summary.timestamp,
    note: [...summary.syncNotes, summary.timeZoneNote, t('disclaimer')].join(
      ' ',
    ),
    sections: [
      {
        title: t('title'),
        tables: listSummaryTables(summary, formatter).filter(hasRows),
      },
      {
        title: t('timetable.title'),
        tables: listTimetableTables(
          data,
          currentMedicines,
          localNow,
          formatter,
        ).filter(hasRows),
      },
    ].filter(section => section.tables.length > 0),
  };
};
