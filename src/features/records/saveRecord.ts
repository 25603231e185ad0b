import {differenceBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {
  MedicalRecord,
  Member,
  Mutation,
  RecordPage,
} from '../../shared/api/types';
import {pickChangedFields} from '../../shared/forms/pickChangedFields';
import {i18n} from '../../shared/i18n';
import {selectDateTimeFormatter} from '../../shared/store/deviceSlice';
import type {AppThunk} from '../../shared/store/types';
import {convertToLocalTime} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import type {RecordFormValues} from './recordSchemas';

/** A page in a form, which may have no row yet. */
export type DraftPage = Pick<RecordPage, 'id' | 'mimeType' | 'sizeBytes'>;

type RecordInput = {values: RecordFormValues; pages: DraftPage[]};

/** A record and its pages as they were when its form opened. */
type RecordSnapshot = {record: MedicalRecord; pages: RecordPage[]};

const convertToFields = (values: RecordFormValues) => ({
  ...values,
  doctorName: values.doctorName || null,
  facility: values.facility || null,
  notes: values.notes || null,
});

// Only a page in initialPages is deleted, so one that another phone added meanwhile stays.
const createPageMutations = (
  recordId: string,
  pages: DraftPage[],
  initialPages: RecordPage[],
): Mutation[] => [
  ...pages.flatMap((page, order): Mutation[] => {
    const initialPage = initialPages.find(({id}) => id === page.id);
    if (!initialPage) {
      const row = {...page, recordId, order, storageKey: null};
      return [{operation: 'create', entityType: 'recordPages', row}];
    }
    return initialPage.order === order
      ? []
      : [
          {
            operation: 'update',
            entityType: 'recordPages',
            id: page.id,
            fields: {order},
          },
        ];
  }),
  ...differenceBy(initialPages, pages, page => page.id).map(
    ({id}): Mutation => ({operation: 'delete', entityType: 'recordPages', id}),
  ),
];

/** Resolves to the new record's id. */
export const addRecord =
  (
    memberId: string,
    {values, pages}: RecordInput,
    source: MedicalRecord['source'] = 'manual',
  ): AppThunk<Promise<string>> =>
  async dispatch => {
    const id = createUuid();
    await dispatch(
      commitMutations(memberId, ({now}) => [
        {
          operation: 'create',
          entityType: 'records',
          row: {
            ...convertToFields(values),
            id,
            source,
            createdAt: now,
            updatedAt: now,
          },
        },
        ...createPageMutations(id, pages, []),
      ]),
    );
    return id;
  };

/** Resolves to the new record's id. */
export const addScannedPrescription =
  (member: Member, pages: DraftPage[]): AppThunk<Promise<string>> =>
  (dispatch, getState, {services}) => {
    const {localDate} = convertToLocalTime(
      services.clock.getTime(),
      member.timeZone,
    );
    const {formatDate} = selectDateTimeFormatter(getState());
    const values: RecordFormValues = {
      title: i18n.t('records:scan.recordTitle', {
        date: formatDate(localDate, 'shortWithYear'),
      }),
      type: 'prescription',
      recordDate: localDate,
      doctorName: '',
      facility: '',
      notes: '',
    };
    return dispatch(addRecord(member.id, {values, pages}, 'scan'));
  };

export const updateRecord = (
  memberId: string,
  {values, pages}: RecordInput,
  {record, pages: initialPages}: RecordSnapshot,
): AppThunk =>
  commitMutations(memberId, ({now}) => [
    {
      operation: 'update',
      entityType: 'records',
      id: record.id,
      fields: {
        ...pickChangedFields(convertToFields(values), record),
        updatedAt: now,
      },
    },
    ...createPageMutations(record.id, pages, initialPages),
  ]);

/** Also deletes the record's pages and readings. Its medicines stay. */
export const deleteRecord = (memberId: string, recordId: string): AppThunk =>
  commitMutations(memberId, () => [
    {operation: 'delete', entityType: 'records', id: recordId},
  ]);
