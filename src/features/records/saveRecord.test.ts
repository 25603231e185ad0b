import {createTestStore, getMemberData} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createRecord,
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {listRecordPages} from './recordQueries';
import type {RecordFormValues} from './recordSchemas';
import {updateRecord, type DraftPage} from './saveRecord';

const UNCHANGED_VALUES: RecordFormValues = {
  title: 'Diabetes review',
  type: 'prescription',
  recordDate: '2027-01-08',
  doctorName: 'Dr Rao',
  facility: '',
  notes: '',
};

/** Every `saveEdit` comes from a form that was opened on the pages a and b. */
const openRecord = async () => {
  const record = createRecord({id: RECORD_ID, doctorName: 'Dr Rao'});
  const {store} = await createTestStore({
    mutations: createRecordMutations({
      ...record,
      pages: [{id: 'a'}, {id: 'b'}],
    }),
  });
  const listPages = () => listRecordPages(getMemberData(store), RECORD_ID);
  const snapshot = {record, pages: listPages()};
  const saveEdit = (
    changes: Partial<RecordFormValues>,
    pageIds = ['a', 'b'],
  ) => {
    const pages = pageIds.map((id): DraftPage => ({
      id,
      mimeType: 'image/jpeg',
      sizeBytes: 10,
    }));
    const values = {...UNCHANGED_VALUES, ...changes};
    return store.dispatch(updateRecord(MEMBER_ID, {values, pages}, snapshot));
  };
  return {
    saveEdit,
    getRecord: () => getMemberData(store).records[RECORD_ID],
    listPageIds: () => listPages().map(page => page.id),
  };
};

test('stores a cleared field as null', async () => {
  const {saveEdit, getRecord} = await openRecord();

  await saveEdit({doctorName: ''});

  expect(getRecord()?.doctorName).toBeNull();
});

test.each([
  ['reordered', ['b', 'a']],
  ['removed', ['b']],
  ['inserted', ['a', 'c', 'b']],
])('stores %s pages', async (_description, pageIds) => {
  const {saveEdit, listPageIds} = await openRecord();

  await saveEdit({}, pageIds);

  expect(listPageIds()).toEqual(pageIds);
});

test('keeps a field that was changed while the form was open', async () => {
  const {saveEdit, getRecord} = await openRecord();
  await saveEdit({notes: 'Fasting'});

  await saveEdit({title: 'Annual review'});

  expect(getRecord()).toMatchObject({title: 'Annual review', notes: 'Fasting'});
});

test('keeps a page that was added while the form was open', async () => {
  const {saveEdit, listPageIds} = await openRecord();
  await saveEdit({}, ['a', 'b', 'c']);

  await saveEdit({}, ['b']);

  expect(listPageIds()).toEqual(['b', 'c']);
});
